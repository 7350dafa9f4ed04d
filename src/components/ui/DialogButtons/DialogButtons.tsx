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
  /** The buttons take the width of their labels, instead of filling the card. */
  isCompact?: boolean;
}

/** Cancel beside the confirming button. Both close the dialog. */
export default function DialogButtons({
  confirmLabel,
  confirmVariant,
  isConfirmDisabled,
  onConfirm,
  isCompact = false,
}: DialogButtonsProps): ReactElement {
  const { t } = useTranslation();
  const closeDialog = useAppStore('dialog', state => state.closeDialog);

  function confirmDialog(): void {
    closeDialog();
    onConfirm();
  }

  return (
    <View style={isCompact ? styles.compactRow : styles.row}>
      <PillButton
        label={t('cancel')}
        variant="neutral"
        onPress={closeDialog}
        style={!isCompact && styles.button}
      />
      <PillButton
        label={confirmLabel}
        variant={confirmVariant}
        isDisabled={isConfirmDisabled}
        onPress={confirmDialog}
        style={!isCompact && styles.button}
      />
    </View>
  );
}
