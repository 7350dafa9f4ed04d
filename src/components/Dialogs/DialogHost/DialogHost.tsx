import type { ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStore } from '../../../hooks/useAppContext';
import { useIsPastDoubleTap } from '../../../hooks/useIsPastDoubleTap';
import type { DialogRequest } from '../../../store/dialogStore';
import DeleteLoopDialog from '../DeleteLoopDialog/DeleteLoopDialog';
import DialogBackdrop from '../DialogBackdrop/DialogBackdrop';
import DiscardLoopDialog from '../DiscardLoopDialog/DiscardLoopDialog';
import LoopMenuDialog from '../LoopMenuDialog/LoopMenuDialog';
import RenameLoopDialog from '../RenameLoopDialog/RenameLoopDialog';
import SaveLoopDialog from '../SaveLoopDialog/SaveLoopDialog';
import styles from './DialogHost.style';

function renderDialog(request: DialogRequest): ReactElement {
  switch (request.kind) {
    case 'discardLoop':
      return <DiscardLoopDialog request={request} />;
    case 'saveLoop':
      return <SaveLoopDialog />;
    case 'loopMenu':
      return <LoopMenuDialog loop={request.loop} />;
    case 'renameLoop':
      return <RenameLoopDialog loop={request.loop} />;
    case 'deleteLoop':
      return <DeleteLoopDialog loop={request.loop} />;
  }
}

/** One `Modal` serves all dialogs: iOS cannot present one while dismissing another. */
export default function DialogHost(): ReactElement | null {
  const request = useAppStore('dialog', state => state.request);
  const closeDialog = useAppStore('dialog', state => state.closeDialog);
  const insets = useSafeAreaInsets();
  const isPastDoubleTap = useIsPastDoubleTap(request);
  // The backdrop stays while it fades out, and absorbs the second tap of a double tap.
  if (request === null && isPastDoubleTap) {
    return null;
  }
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={closeDialog}
    >
      <GestureHandlerRootView style={[styles.fill, safeAreaStyle]}>
        <DialogBackdrop isVisible={request !== null} />
        <KeyboardAvoidingView
          behavior="padding"
          // Flattening it when `pointerEvents` changes would unfocus the name field.
          collapsable={false}
          style={[styles.fill, !isPastDoubleTap && styles.inert]}
        >
          <ScrollView
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.content}
            onAccessibilityEscape={closeDialog}
          >
            {/* A tap outside closes only the menu, which holds no typed text and asks nothing. */}
            {request?.kind === 'loopMenu' && (
              <Pressable
                testID="dialog-backdrop"
                accessible={false}
                tabIndex={-1}
                onPress={closeDialog}
                style={StyleSheet.absoluteFill}
              />
            )}
            {request !== null && renderDialog(request)}
          </ScrollView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
