// A browser's text size setting reaches only lengths in rem.
import { create } from 'zustand';
import type * as TextScale from './text-scale';

const USUAL_REM = 16;

const gauge = document.body.appendChild(document.createElement('div'));
gauge.style.cssText = 'position: absolute; width: 1rem';
const measure = () => gauge.offsetWidth / USUAL_REM;
const useScale = create(measure);
new ResizeObserver(() => useScale.setState(measure(), true)).observe(gauge);

export const useTextScale: typeof TextScale.useTextScale = useScale;

export const scalable: typeof TextScale.scalable = (points, most) => {
  const length = `${points / USUAL_REM}rem`;
  return (most ? `min(${length}, ${points * most}px)` : length) as unknown as number;
};

export const textWidth: typeof TextScale.textWidth = scalable;
