import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppStore } from '../../../hooks/useAppContext';
import type { ControlVariant } from '../ControlSurface/ControlSurface';
import PillButton from '../PillButton/PillButton';
import styles from './DialogButtons.style';

interface DialogButtonsProps {
  confirmLabel: string;
  confirmVariant: ControlVariant;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Cancel beside the confirming button. Both close the dialog. */
export default function DialogButtons({
  confirmLabel,
  confirmVariant,
  isConfirmDisabled,
  onConfirm,
  style,
}: DialogButtonsProps): ReactElement {
  const { t } = useTranslation();
  const closeDialog = useAppStore('dialog', state => state.closeDialog);

  function confirmDialog(): void {
    closeDialog();
    onConfirm();
  }

  return (
    <View style={[styles.row, style]}>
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
        onPress={confirmDialog}
        style={styles.button}
      />
    </View>
  );
}
