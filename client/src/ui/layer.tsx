import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

export interface LayerProps {
  title: string;
  /** Called for Escape and Android's back. */
  onClose: () => void;
  children: ReactNode;
}

/** Lies over the whole app. It keeps the focus inside, and hands it back after. */
export function Layer({ title, onClose, children }: LayerProps): ReactNode {
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // While one fades, the web gives it no focus, and iOS drops a modal that would replace it.
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
