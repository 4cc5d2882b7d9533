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
export function Picture({ uri, fit, position, blur, ground, onAspect, onError }: PictureProps): ReactElement {
  const style = {
    ...FILL,
    objectFit: fit,
    objectPosition: position && `${position.left}% ${position.top}%`,
    filter: blur ? `blur(${blur}px)` : undefined,
    background: ground,
  };
  if (!uri) return <div style={style} />;
  return (
    <img
      key={uri}
      src={uri}
      alt=""
      draggable={false}
      decoding="async"
      style={style}
      onError={onError}
      onLoad={onAspect && (({ currentTarget: image }) => onAspect(image.naturalWidth / image.naturalHeight))}
    />
  );
}
