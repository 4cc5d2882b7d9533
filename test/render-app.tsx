import { act, cleanup, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { openOwnJournal } from '@/features/shell/opening';
import type { Journal } from '@/journal/journal';
import { useSession } from '@/state/services';
import { phone } from './doubles/expo-file-system';

// With a cold cache, compiling code that the app loads on demand can hold the thread for a minute, during any wait.
configure({ asyncUtilTimeout: 150_000 });

/** Starts the real app, from its own routes, on the journal that the last start left. */
export async function startApp(initialUrl = '/') {
  void openOwnJournal();
  renderRouter('src/app', { initialUrl });
  // The router's helper stops the clock, but SQLite and the files need a running one.
  jest.useRealTimers();
  await screen.findAllByRole('heading');
  return useSession.getState().own?.journal as Journal;
}

export async function quitApp() {
  cleanup();
  await useSession.getState().own?.journal.close();
  useSession.setState({ own: null, sample: null, openingProblem: null });
}

afterEach(async () => {
  await quitApp();
  phone.wipe();
});

export async function press(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' | 'checkbox' | 'link' = 'button',
) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string, text: string) {
  const labelled = await screen.findAllByLabelText(label);
  fireEvent.changeText(
    labelled.find((node) => node.props.onChangeText)!,
    text,
  );
}

/** The system's picker answers with a time of day too. A late one shows any slip into UTC. */
export async function pickDay(label: string, day: string) {
  await press(label);
  const picker = screen.UNSAFE_root.find((node) => node.props.onValueChange);
  act(() => picker.props.onValueChange({}, new Date(`${day}T23:30`)));
  if (Platform.OS === 'ios') await press('Done');
}
