// One lazy bundle for all, since what two lazy bundles share is loaded at start.
export { EditEntryScreen, NewEntryScreen } from './editor/entry-editor';
export { EntryScreen } from './entry-screen';
export { JournalScreen } from './journal-screen';
export { CharacterDiary, ItemDiary } from './pages/page-diary';
export { StoryScreen } from './story-screen';
