import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import WarningIcon from '../../assets/icons/WarningIcon';
import WaveIcon from '../../assets/icons/WaveIcon';
import MessageState from '../../components/ui/MessageState/MessageState';
import PillButton from '../../components/ui/PillButton/PillButton';
import Screen from '../../components/ui/Screen/Screen';

/** Shown after a render error. The stores outlive it, so an unsaved loop is kept. */
export default function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageState
        Icon={WarningIcon}
        title={t('recoveryTitle')}
        message={t('recoveryMessage')}
      >
        <PillButton
          label={t('recoveryAction')}
          variant="primary"
          Icon={WaveIcon}
          onPress={() => resetErrorBoundary()}
        />
      </MessageState>
    </Screen>
  );
}
