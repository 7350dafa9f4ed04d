import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BookmarkIcon from '../../../assets/icons/BookmarkIcon';
import PauseBarsIcon from '../../../assets/icons/PauseBarsIcon';
import ResumeIcon from '../../../assets/icons/ResumeIcon';
import TrashIcon from '../../../assets/icons/TrashIcon';
import { useAppStore, useStores } from '../../../hooks/useAppContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import RoundButton from '../../ui/RoundButton/RoundButton';
import LoopRing from '../LoopRing/LoopRing';
import RecordButton from '../RecordButton/RecordButton';
import SpeedButton from '../SpeedButton/SpeedButton';
import styles from './LooperBar.style';

export default function LooperBar(): ReactElement {
  const { t } = useTranslation();
  const { dialog, looper } = useStores();
  const guardDiscard = useDiscardGuard();
  const isPlaying = useAppStore('looper', state => state.status === 'playing');
  const hasLoop = useAppStore('looper', state => state.recording !== null);
  const isDirty = useAppStore('looper', state => state.dirty);
  const { playLoop, pauseLoop, clearLoop } = looper.getState();

  return (
    <View style={styles.bar}>
      <LoopRing />
      <RecordButton />
      <RoundButton
        accessibilityLabel={t(isPlaying ? 'pauseLoop' : 'playLoop')}
        isDisabled={!hasLoop}
        isHighlighted={isPlaying}
        onPress={isPlaying ? pauseLoop : playLoop}
      >
        {isPlaying ? <PauseBarsIcon /> : <ResumeIcon />}
      </RoundButton>
      <SpeedButton />
      <RoundButton
        accessibilityLabel={t('clearLoop')}
        isDisabled={!hasLoop}
        onPress={() => guardDiscard('discardToClear', clearLoop)}
      >
        <TrashIcon />
      </RoundButton>
      <View>
        <RoundButton
          accessibilityLabel={t('saveLoop')}
          accessibilityHint={isDirty ? t('unsavedHint') : undefined}
          isDisabled={!isDirty}
          onPress={() => dialog.getState().openDialog({ kind: 'saveLoop' })}
        >
          <BookmarkIcon />
        </RoundButton>
        {isDirty && <View style={styles.dirtyDot} />}
      </View>
    </View>
  );
}
