import { createStore, useStore, type StoreApi } from 'zustand';
import { memoize } from '@/domain/memoize';
import type { Journal } from '@/journal/journal';
import { shownJournal, useJournal } from './services';

export interface JournalStore<State> extends Pick<StoreApi<State>, 'getState' | 'setState'> {
  (): State;
  <Part>(select: (state: State) => Part): Part;
}

/** Like zustand's `create`, but each journal has its own state, so none outlives the sample. */
export function journalStore<State>(initial: (journal: Journal) => State): JournalStore<State> {
  const storeOf = memoize((journal: Journal) => createStore(() => initial(journal)));
  const useJournalStore = (select: (state: State) => unknown = (state) => state) =>
    useStore(storeOf(useJournal()), select);
  return Object.assign(useJournalStore, {
    getState: () => storeOf(shownJournal()).getState(),
    setState: (state: State, replace?: false) => storeOf(shownJournal()).setState(state, replace),
  }) as JournalStore<State>;
}
