import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type AccessibilityRole } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SLOTS } from '../../../constants/limits';
import { useFingerController } from '../../../hooks/useFingerController';
import { useStringGesture } from '../../../hooks/useStringGesture';
import { useTuning } from '../../../hooks/useTuning';
import type { PanelLayout } from '../../../types/string.type';
import FingerDot from '../FingerDot/FingerDot';
import GlowingString from '../GlowingString/GlowingString';
import LoopNotes from '../LoopNotes/LoopNotes';
import NoteByNoteControl from '../NoteByNoteControl/NoteByNoteControl';
import NoteMarkers from '../NoteMarkers/NoteMarkers';
import PanelHints from '../PanelHints/PanelHints';
import PitchReadouts from '../PitchReadouts/PitchReadouts';
import styles from './PlayableString.style';

interface PlayableStringProps {
  layout: PanelLayout;
}

// React Native maps this role to the iOS trait with which VoiceOver passes
// touches through. Its types omit the role, and Android rejects it.
const DIRECT_INTERACTION_ROLE = Platform.select({
  ios: 'allowsDirectInteraction' as AccessibilityRole,
});

/** Renders on a change of layout or tuning. Fingers move shared values only. */
export default function PlayableString({
  layout,
}: PlayableStringProps): ReactElement {
  const { t } = useTranslation();
  const tuning = useTuning();
  const controller = useFingerController(layout, tuning);
  const gesture = useStringGesture(controller, layout);
  const drawingProps = { fingers: controller.fingers, layout, tuning };

  return (
    <>
      <View style={styles.drawing} aria-hidden>
        <NoteMarkers layout={layout} tuning={tuning} />
        <GlowingString {...drawingProps} />
        <LoopNotes layout={layout} tuning={tuning} />
        {SLOTS.map(slot => (
          <FingerDot key={slot} slot={slot} {...drawingProps} />
        ))}
        <PitchReadouts {...drawingProps} />
      </View>
      <PanelHints layout={layout} />
      <NoteByNoteControl controller={controller} tuning={tuning} />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.touchArea}
          accessible={DIRECT_INTERACTION_ROLE !== undefined}
          accessibilityRole={DIRECT_INTERACTION_ROLE}
          accessibilityLabel={t('stringLabel')}
          accessibilityHint={t('stringHint')}
        />
      </GestureDetector>
    </>
  );
}
