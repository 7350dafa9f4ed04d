import { useTranslation } from 'react-i18next';
import { formatNoteName, getPitchClassName } from '../music/noteNames';
import { getHighestMidi } from '../music/pitchMapping';
import { getActiveScale } from '../music/scales';
import { useAppStore } from './useAppContext';
import { useSetting } from './useSetting';
import { useTuning } from './useTuning';

/** "Recording", the loaded loop's name, or the voice with its scale or range. */
export function useStatusText(): string {
  const { t } = useTranslation();
  const tuning = useTuning();
  const [voiceId] = useSetting('voiceId');
  const isRecording = useAppStore(
    'looper',
    state => state.status === 'recording',
  );
  const loopId = useAppStore('looper', state => state.currentLoopId);
  const loopName = useAppStore(
    'loopLibrary',
    state => state.loops.find(loop => loop.id === loopId)?.name,
  );

  if (isRecording) {
    return t('statusRecording');
  }
  if (loopName !== undefined) {
    return loopName;
  }
  const voice = t(voiceId);
  const root = getPitchClassName(tuning.snapRoot);
  switch (getActiveScale(tuning)) {
    case 'majorPent':
      return t('statusMajorPent', { voice, root });
    case 'minorPent':
      return t('statusMinorPent', { voice, root });
    case 'chromatic':
      return t('statusRange', {
        voice,
        lowestNote: formatNoteName(tuning.lowestMidi),
        highestNote: formatNoteName(getHighestMidi(tuning)),
      });
  }
}
