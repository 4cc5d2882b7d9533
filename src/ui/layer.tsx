import pLimit from 'p-limit';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { afterDialog } from '@/platform/after-dialog';
import { useComposingEscape } from './composition';

interface Props {
  label: string;
  /** Escape, or Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

const Turns = createContext(pLimit(1));

/** On iOS the window, and each layer, presents one layer at a time. A second would never show, so it waits. */
function useTurn(): boolean {
  const queue = use(Turns);
  const [hasTurn, setHasTurn] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    let passOn: () => void;
    const gone = new Promise<void>((resolve) => (passOn = resolve));
    void queue(() => {
      setHasTurn(true);
      return gone;
    });
    return () => afterDialog(passOn);
  }, [queue]);
  return hasTurn;
}

/** Covers the whole window, the system's bars included, and holds the focus. */
export function Layer({ label, onClose, children }: Props): ReactElement | null {
  useComposingEscape();
  const [ownTurns] = useState(() => pLimit(1));
  if (!useTurn()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Turns value={ownTurns}>{children}</Turns>
    </Modal>
  );
}
