import '@/locales/i18n';
// It must listen to the browser's Back before the router does.
import '@/platform/page';
import 'expo-router/entry';
import { openOwnJournal } from '@/features/shell/opening';

// Before the first screen is drawn, so that SQLite starts meanwhile.
void openOwnJournal();
