import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { IconProps } from '../../../assets/icons/StrokeIcon';
import { useAppStore } from '../../../hooks/useAppContext';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { getLoopNameError, normalizeLoopName } from '../../../music/loopNames';
import Dialog from '../../ui/Dialog/Dialog';
import DialogButtons from '../../ui/DialogButtons/DialogButtons';
import DialogHalo from '../../ui/DialogHalo/DialogHalo';
import LoopNameField from '../LoopNameField/LoopNameField';
import styles from './LoopNameDialog.style';

interface LoopNameDialogProps {
  Icon: ComponentType<IconProps>;
  title: string;
  initialName: string;
  usedNames: string[];
  /** Receives a valid, normalized name once the dialog has closed. */
  onSubmit: (name: string) => void;
}

/** At 100% text size, the full card ends above the keyboard from this height up. */
const MIN_WINDOW_HEIGHT_FOR_FULL_CARD = 780;

/**
 * Anchored at the top, because an Android `Modal` may get no keyboard event.
 * Both orientations render one tree, so a rotation keeps the text and the focus.
 */
export default function LoopNameDialog({
  Icon,
  title,
  initialName,
  usedNames,
  onSubmit,
}: LoopNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const closeDialog = useAppStore('dialog', state => state.closeDialog);
  const { height, fontScale } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const [text, setText] = useState(initialName);

  const name = normalizeLoopName(text);
  const isValid = getLoopNameError(name) === null;
  const isFullCard =
    !isLandscape && height >= MIN_WINDOW_HEIGHT_FOR_FULL_CARD * fontScale;

  function submitFromKeyboard(): void {
    if (isValid) {
      closeDialog();
      onSubmit(name);
    }
  }

  return (
    <Dialog
      illustration={isFullCard && <DialogHalo Icon={Icon} />}
      title={title}
      style={[
        styles.card,
        isFullCard && styles.fullCard,
        isLandscape && styles.rowCard,
      ]}
      titleStyle={isLandscape && styles.rowTitle}
    >
      <View style={[styles.form, isLandscape && styles.rowForm]}>
        <LoopNameField
          text={text}
          usedNames={usedNames}
          onChangeText={setText}
          onSubmit={submitFromKeyboard}
          style={isLandscape && styles.rowField}
        />
        <DialogButtons
          confirmLabel={t('save')}
          confirmVariant="primary"
          isConfirmDisabled={!isValid}
          onConfirm={() => onSubmit(name)}
          isCompact={isLandscape}
        />
      </View>
    </Dialog>
  );
}
