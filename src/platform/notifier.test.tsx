import { system } from '@test/doubles/expo-notifications';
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
  await notifier.schedule([noticeIn('passed', -500), noticeIn('tomorrow', 86_400_000)]);
  expect([...system.pending.keys()]).toEqual(['tomorrow']);
});
