import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAppStore } from '../../../hooks/useAppContext';
import type { DialogRequest } from '../../../store/dialogStore';
import DiscardLoopDialog from '../DiscardLoopDialog/DiscardLoopDialog';
import styles from './DialogHost.style';

function renderDialog(request: DialogRequest): ReactElement | null {
  switch (request.kind) {
    case 'discardLoop':
      return <DiscardLoopDialog request={request} />;
    case 'saveLoop':
      return null;
  }
}

/** One `Modal` serves all dialogs: iOS cannot present one while dismissing another. */
export default function DialogHost(): ReactElement | null {
  const request = useAppStore('dialog', state => state.request);
  const closeDialog = useAppStore('dialog', state => state.closeDialog);
  if (request === null) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={closeDialog}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.content}
            onAccessibilityEscape={closeDialog}
          >
            {renderDialog(request)}
          </ScrollView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
