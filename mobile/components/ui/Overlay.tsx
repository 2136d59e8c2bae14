import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

interface OverlayProps extends PropsWithChildren {
  visible: boolean;
  label: string;
  onClose: () => void;
}

/**
 * The layer under dialogs and sheets. The platform's own modal holds a screen reader's and a
 * keyboard's focus inside it, and closes on Escape and Android's back button.
 */
export function Overlay({ visible, label, onClose, children }: OverlayProps): ReactElement {
  const reducedMotion = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={label}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
