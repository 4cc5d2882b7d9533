import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press, startApp } from '@test/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));

test('a shared backup counts as off the device, on Android once the collector says so', async () => {
  await startApp('/settings');
  fireEvent.press(await screen.findByText('Save backup as file'));
  if (Platform.OS === 'android') {
    await press('I cancelled');
    await waitFor(() => expect(screen.queryByText('Making the backup file…')).toBeNull());
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    fireEvent.press(await screen.findByText('Save backup as file'));
    await press('It is saved');
  }
  await screen.findByText(/^Backup saved as doll-journal/);
  expect(screen.getByText('Your journal is in the file that you saved')).toBeOnTheScreen();
});
