import { useWindowDimensions } from 'react-native';
import { useTextScale } from './text-scale';
import { RAIL_WIDTH } from './tokens';

/** The window's width as text sees it: larger text leaves less room. */
export const useRoom = (): number => useWindowDimensions().width / useTextScale();

/** Whether there is room for the side rail. */
export const useIsWide = (): boolean => useRoom() >= 900;

/** The window's width beside the rail. */
export const usePageWidth = (): number => useWindowDimensions().width - (useIsWide() ? RAIL_WIDTH : 0);

const MIN_ROOM_FOR_TWO = 240;

/** How many things of a width fit side by side on a page. The defaults suit a grid of pictures. */
export function useColumnCount(leastWidth: number = 176, fewest: number = 2): number {
  const room = useRoom() - (useIsWide() ? RAIL_WIDTH : 0);
  return room < MIN_ROOM_FOR_TWO ? 1 : Math.max(fewest, Math.floor(room / leastWidth));
}
