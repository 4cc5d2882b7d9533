import { router, type Href } from 'expo-router';

/** The lists behind the Finance tab. Most hold the items of one figure, bar, slice or row, named by `of`. */
export type ListName =
  | 'figure'
  | 'period'
  | 'paid'
  | 'budget'
  | 'category'
  | 'due'
  | 'month'
  | 'sales'
  | 'stores'
  | 'artists'
  | 'store'
  | 'artist';

export const listAddress = (list: ListName, of?: string): Href => ({
  pathname: '/finance/[list]',
  params: of ? { list, of } : { list },
});

export const openList = (list: ListName, of?: string): void => router.push(listAddress(list, of));
