import { Platform } from 'react-native';
import { AndroidImportance, system } from '@test/doubles/expo-notifications';
import { notifier } from './notifier';

beforeEach(system.reset);

const noticeIn = (id: string, ms: number) => ({
  id,
  itemId: id,
  title: id,
  body: '',
  at: new Date(Date.now() + ms),
});

it('schedules the later notices when the first has just passed', async () => {
  system.passTime(new Date());
  await notifier.schedule([noticeIn('passed', -500), noticeIn('tomorrow', 86_400_000)], []);
  expect([...system.pending.keys()]).toEqual(['tomorrow']);
});

if (Platform.OS === 'android')
  it('counts as denied while the channel of its notices is turned off', async () => {
    expect(await notifier.ask()).toBe('granted');
    await notifier.schedule([noticeIn('tomorrow', 86_400_000)], []);
    const { channelId } = system.pending.get('tomorrow')!.trigger;
    system.channels.get(channelId!)!.importance = AndroidImportance.NONE;
    expect(await notifier.permission()).toBe('denied');
  });
