import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { confirm, PendingQuestion } from './confirm';
import { DateField } from './date-field';
import { Dialog } from './dialog';
import { Menu } from './menu';
import { Overlays, Sheet } from './sheet';
import { ThemeProvider } from './theme';
import { showToast } from './toast';

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('@test/native-modal'));

// On iOS a dialog is drawn while the test waits, and the first one loads its code then.
configure({ asyncUtilTimeout: 15_000 });

const NAVIGATION_BAR = 48;

const wrapper = ({ children }: { children: ReactNode }) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: NAVIGATION_BAR, left: 0 }}>
    <ThemeProvider theme="light">{children}</ThemeProvider>
  </SafeAreaInsetsContext>
);
const countOpen = jest.fn(() => screen.UNSAFE_queryAllByType(Modal).length);
const only = (os: string) => (Platform.OS === os ? it : () => {});

async function expectNoneOpenAfter(name: string) {
  countOpen.mockClear();
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
  await waitFor(() => expect(countOpen).toHaveReturnedWith(0));
}

only('ios')('a menu has gone before its action runs', async () => {
  function Example() {
    const [isOpen, setOpen] = useState(true);
    const entries = [{ title: 'Delete', icon: X, onPress: countOpen }];
    return isOpen && <Menu title="More" entries={entries} onClose={() => setOpen(false)} />;
  }
  render(<Example />, { wrapper });
  await expectNoneOpenAfter('Delete');
});

only('ios')('a question has gone before its answer is acted on', async () => {
  void confirm({ title: 'Sure?', message: '', action: 'Yes' }).then(countOpen);
  render(<PendingQuestion />, { wrapper });
  await expectNoneOpenAfter('Yes');
});

only('android')('an open date picker is not reset when its form is drawn again', () => {
  const field = () => <DateField label="Due" value={null} onChange={() => {}} />;
  const picker = () => screen.UNSAFE_root.find((node) => String(node.type) === 'DateTimePicker').props;
  render(field(), { wrapper });
  fireEvent.press(screen.getByRole('button', { name: 'Due' }));
  const first = picker();
  screen.rerender(field());
  expect(picker()).toEqual(first);
});

only('android')('a date picker that could not open is taken down, so that it can be asked for again', () => {
  const pickers = () => screen.UNSAFE_root.findAll((node) => String(node.type) === 'DateTimePicker');
  render(<DateField label="Due" value={null} onChange={() => {}} />, { wrapper });
  fireEvent.press(screen.getByRole('button', { name: 'Due' }));
  act(() => pickers()[0]!.props.onError(new Error('Not attached to an Activity')));
  expect(pickers()).toEqual([]);
});

it('a dialog in a wide window turns with the device, and stays above the navigation bar', async () => {
  render(<Dialog title="Filter" onClose={() => {}} />, { wrapper });
  await screen.findByText('Filter');
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('portrait-upside-down');
  const panel = screen
    .UNSAFE_getAllByType(View)
    .map((view) => StyleSheet.flatten(view.props.style))
    .find((style) => style?.maxHeight);
  expect(panel.marginBottom).toBeGreaterThan(NAVIGATION_BAR);
});

it('a sheet that arrives over another dialog shows, and swallows no question', async () => {
  const app = (...titles: string[]) => (
    <>
      {titles.map((title) => (
        <Sheet key={title} title={title} onClose={() => {}} />
      ))}
      <Overlays />
    </>
  );
  render(app('Filter'), { wrapper });
  await screen.findByText('Filter');
  screen.rerender(app('Filter', 'Restore'));
  act(() => void confirm({ title: 'Sure?', message: '', action: 'Yes' }).then(countOpen));
  fireEvent.press(await screen.findByRole('button', { name: 'Yes' }));
  screen.rerender(app('Restore'));
  expect(await screen.findByText('Restore')).toBeOnTheScreen();
});

it('a message stands above the keyboard', () => {
  const keyboard = { isVisible: true, height: 336 };
  jest.mocked(useKeyboardState).mockImplementation((select) => select!(keyboard as never));
  render(<Overlays />, { wrapper });
  act(() => showToast({ message: 'Nothing was saved', failure: true }));
  const area = screen.UNSAFE_getByProps({ role: 'status' });
  expect(StyleSheet.flatten(area.props.style).bottom).toBeGreaterThan(keyboard.height);
});
