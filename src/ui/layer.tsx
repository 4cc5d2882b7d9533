import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useComposingEscape } from './composition';

interface Props {
  label: string;
  /** Escape, or Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window, the system's bars included, and holds the focus. */
export function Layer({ label, onClose, children }: Props): ReactElement {
  useComposingEscape();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
