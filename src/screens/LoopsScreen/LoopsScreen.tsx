import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RepeatIcon from '../../assets/icons/RepeatIcon';
import WaveIcon from '../../assets/icons/WaveIcon';
import MessageState from '../../components/ui/MessageState/MessageState';
import PillButton from '../../components/ui/PillButton/PillButton';
import Screen from '../../components/ui/Screen/Screen';
import ToastHost from '../../components/ui/ToastHost/ToastHost';

export default function LoopsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <MessageState Icon={RepeatIcon} title={t('loopsEmpty')}>
        <PillButton
          label={t('goToPlay')}
          variant="primary"
          Icon={WaveIcon}
          onPress={() => navigation.navigate('Tabs', { screen: 'Play' })}
        />
      </MessageState>
      <ToastHost />
    </Screen>
  );
}
