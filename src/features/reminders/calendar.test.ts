import { dayOf } from '@/domain/days';
import { newInstalment, newItem, newPurchase } from '@/domain/records';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { remindedDates } from '@/domain/waiting/reminders';
import { calendarOf, eventsToCancel, type CalendarEvent } from './calendar';

const settings = { ...DEFAULT_SETTINGS, currency: 'USD' };
const final = newInstalment('final', { id: 'final', amount: 120_00, dueDate: '2027-03-15' });

function fileOf(name: string, now: Date) {
  const item = newItem({ id: 'head', name, purchase: newPurchase({ instalments: [final] }) });
  return calendarOf(remindedDates([item], settings, dayOf(now)), [], settings, now).content;
}

const linesOf = (name: string, now: Date) =>
  fileOf(name, now)
    .replace(/\r\n[ \t]/g, '')
    .split(/\r\n|\r|\n/);

it('puts the due date in the calendar, with an alarm at the reminder time', () => {
  const alarm = new Date('2027-03-12T09:00').toISOString().replace(/[-:]|\.000/g, '');
  expect(linesOf('Spring head', new Date('2027-03-01'))).toEqual(
    expect.arrayContaining([
      'DTSTART;VALUE=DATE:20270315',
      'SUMMARY:Final payment for Spring head ($120.00)',
      `TRIGGER;VALUE=DATE-TIME:${alarm}`,
    ]),
  );
});

it('keeps a payment that is still to come once its alarm time has passed', () => {
  const lines = linesOf('Spring head', new Date('2027-03-14T12:00'));
  expect(lines).toContain('DTSTART;VALUE=DATE:20270315');
  expect(lines).not.toContain('BEGIN:VALARM');
});

it('gives a later file the same id and a higher sequence', () => {
  const [first, second] = ['2027-03-01', '2027-03-02'].map((day) => linesOf('Head', new Date(day)));
  const valueOf = (lines: string[], key: string) =>
    lines.find((line) => line.startsWith(key))!.slice(key.length);
  expect(valueOf(second!, 'UID:')).toBe(valueOf(first!, 'UID:'));
  expect(Number(valueOf(second!, 'SEQUENCE:'))).toBeGreaterThan(Number(valueOf(first!, 'SEQUENCE:')));
});

it('cancels the event of a payment that was paid since, in every file until its day has passed', () => {
  let earlier: CalendarEvent[] = [];
  function nextFile(today: string, paidAt: string | null) {
    const purchase = newPurchase({ instalments: [{ ...final, paidAt }] });
    const dates = remindedDates([newItem({ id: 'head', name: 'Head', purchase })], settings, today);
    const file = calendarOf(dates, eventsToCancel(earlier, dates, today), settings, new Date(today));
    earlier = file.events;
    return file.content.split('\r\n').filter((line) => /^(UID|SUMMARY|STATUS|ACTION)/.test(line));
  }
  const id = 'UID:head.final@doll-journal';
  const due = [id, 'SUMMARY:Final payment for Head ($120.00)', 'STATUS:CONFIRMED', 'ACTION:DISPLAY'];
  const cancelled = [id, 'SUMMARY:No longer due: Final payment for Head ($120.00)', 'STATUS:CANCELLED'];
  expect(nextFile('2027-03-01', null)).toEqual(due);
  expect(nextFile('2027-03-02', '2027-03-02')).toEqual(cancelled);
  expect(nextFile('2027-03-03', null)).toEqual(due);
  expect(nextFile('2027-03-04', '2027-03-04')).toEqual(cancelled);
  expect(nextFile('2027-03-15', '2027-03-04')).toEqual(cancelled);
  expect(nextFile('2027-03-16', '2027-03-04')).toEqual([]);
});

it('keeps a name as text', () => {
  const lines = linesOf('a;b,c\rEND:VEVENT\nX:1', new Date('2027-03-01'));
  expect(lines).toContain('SUMMARY:Final payment for a\\;b\\,c END:VEVENT X:1 ($120.00)');
  expect(lines.filter((line) => line.startsWith('END:VEVENT'))).toHaveLength(1);
});

it('folds a line at 75 octets, between characters', () => {
  const name = '春日限定头雕🎀'.repeat(12);
  const now = new Date('2027-03-01');
  const lines = Buffer.from(fileOf(name, now)).toString().split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(lines.join()).not.toContain('\ufffd');
  expect(linesOf(name, now)).toContain(`SUMMARY:Final payment for ${name} ($120.00)`);
});
