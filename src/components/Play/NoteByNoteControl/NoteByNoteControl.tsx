import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import type { FingerController } from '../../../hooks/createFingerController';
import { formatSpokenNote } from '../../../localization/formatSpokenNote';
import { getNoteMarkers } from '../../../music/noteMarkers';
import { getPositionAlongString } from '../../../music/pitchMapping';
import type { Tuning } from '../../../types/settings.type';
import { clamp } from '../../../utils/numbers';
import { REST_ACROSS } from '../../../utils/panelGeometry';
import styles from './NoteByNoteControl.style';

interface NoteByNoteControlProps {
  controller: FingerController;
  tuning: Tuning;
}

const MARKER_STEP_BY_ACTION: Record<string, number> = {
  increment: 1,
  decrement: -1,
  activate: 0,
};
const ACTIONS = Object.keys(MARKER_STEP_BY_ACTION).map(name => ({ name }));

/** The ids of real pointers are not negative. */
const SIMULATED_POINTER_ID = -1;
const NOTE_DURATION_MS = 600;

/** An invisible control with which a screen reader sounds and names each note. */
export default function NoteByNoteControl({
  controller: { press, releaseAllExcept },
  tuning,
}: NoteByNoteControlProps): ReactElement {
  const { t } = useTranslation();
  const markers = getNoteMarkers(tuning);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const markerIndex = Math.min(selectedIndex, markers.length - 1);
  const releaseTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(releaseTimeout.current), []);

  function playAdjacentNote({ nativeEvent }: AccessibilityActionEvent): void {
    const step = MARKER_STEP_BY_ACTION[nativeEvent.actionName];
    const nextIndex = clamp(markerIndex + step, 0, markers.length - 1);
    setSelectedIndex(nextIndex);

    const along = getPositionAlongString(markers[nextIndex].midi, tuning);
    const position = { along, across: REST_ACROSS };
    scheduleOnUI(releaseAllExcept, []);
    scheduleOnUI(press, [{ id: SIMULATED_POINTER_ID, position }]);
    clearTimeout(releaseTimeout.current);
    releaseTimeout.current = setTimeout(
      () => scheduleOnUI(releaseAllExcept, []),
      NOTE_DURATION_MS,
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={t('noteByNoteLabel')}
      aria-valuetext={formatSpokenNote(t, markers[markerIndex].midi)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={playAdjacentNote}
      style={styles.control}
    />
  );
}
