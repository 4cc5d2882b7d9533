import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { PendingQuestion } from './confirm';
import { Dialog, type DialogProps } from './dialog';
import { dismissToast, Toasts } from './toast';

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Questions and toasts show inside the topmost sheet: a phone draws nothing above one, and iOS presents only from it. */
export function Overlays({ sheetId }: { sheetId?: string }): ReactElement | null {
  const isOnTop = useOpenSheets(({ ids }) => ids.at(-1) === sheetId);
  if (!isOnTop) return null;
  return (
    <>
      <Toasts atTop={sheetId !== undefined} />
      <PendingQuestion />
    </>
  );
}

/** Drawn inside the sheet, so that one which still waits for its turn does not count as the topmost. */
function OwnOverlays(): ReactElement {
  const id = useId();
  useEffect(() => {
    // An earlier message would cover the sheet.
    dismissToast();
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return <Overlays sheetId={id} />;
}

/** Open for as long as it is rendered. Escape, Back and a tap outside call `onClose`. */
export function Sheet(props: DialogProps): ReactElement {
  return <Dialog {...props} overlay={<OwnOverlays />} />;
}
