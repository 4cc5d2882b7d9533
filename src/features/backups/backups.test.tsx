import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press, startApp } from '@test/render-app';
import { HAS_LEFT_DEVICE } from '@/backup/backup-state';

jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));

test('a shared backup counts as off the device, on Android once the collector says so', async () => {
  const { snapshot } = await startApp('/settings');
  fireEvent.press(await screen.findByText('Save backup as file'));
  if (Platform.OS === 'android') {
    await press('I cancelled');
    await waitFor(() => expect(screen.queryByText('Making the backup file…')).toBeNull());
    expect(snapshot.device(HAS_LEFT_DEVICE)).toBe(false);
    fireEvent.press(await screen.findByText('Save backup as file'));
    await press('It is saved');
  }
  await waitFor(() => expect(snapshot.device(HAS_LEFT_DEVICE)).toBe(true));
});
