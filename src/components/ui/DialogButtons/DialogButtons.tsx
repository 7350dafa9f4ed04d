import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '../../../hooks/useAppContext';
import type { ControlVariant } from '../ControlSurface/ControlSurface';
import PillButton from '../PillButton/PillButton';
import styles from './DialogButtons.style';

interface DialogButtonsProps {
  confirmLabel: string;
  confirmVariant: ControlVariant;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
}

/** Cancel, which closes the dialog, beside the confirming button. */
export default function DialogButtons({
  confirmLabel,
  confirmVariant,
  isConfirmDisabled,
  onConfirm,
}: DialogButtonsProps): ReactElement {
  const { t } = useTranslation();
  const closeDialog = useAppStore('dialog', state => state.closeDialog);
  return (
    <View style={styles.row}>
      <PillButton
        label={t('cancel')}
        variant="neutral"
        onPress={closeDialog}
        style={styles.button}
      />
      <PillButton
        label={confirmLabel}
        variant={confirmVariant}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}
