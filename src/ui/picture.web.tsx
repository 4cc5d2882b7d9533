import type { ReactElement } from 'react';
import type { PictureProps } from './picture';

const FILL = {
  position: 'absolute',
  inset: 0,
  borderRadius: 'inherit',
  width: '100%',
  height: '100%',
} as const;

/** Keyed by its address, so that a recycled tile never shows the last item's picture. */
export function Picture({ uri, fit, ground }: PictureProps): ReactElement {
  const style = { ...FILL, objectFit: fit, background: ground };
  return uri ? (
    <img key={uri} src={uri} alt="" draggable={false} decoding="async" style={style} />
  ) : (
    <div style={style} />
  );
}
