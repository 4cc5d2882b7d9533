import { composeAsync } from 'expo-mail-composer';
import { Linking, Platform } from 'react-native';
import { expectLogged } from '@test/log';
import { composeMail } from './mail';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));

const mail = { to: '', subject: 'Feedback', body: 'a&bcc=x@example.com\n娃头' };

if (Platform.OS === 'ios')
  it('opens the composer, with no recipient while none is set', async () => {
    jest.mocked(composeAsync).mockResolvedValueOnce({ status: 'sent' } as never);
    expect(await composeMail(mail)).toBe(true);
    expect(composeAsync).toHaveBeenCalledWith({ recipients: [], subject: mail.subject, body: mail.body });
  });

if (Platform.OS === 'android')
  it('opens a link, and not the composer that always reports success', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    expect(await composeMail({ ...mail, to: 'help@example.com' })).toBe(true);
    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('mailto:help@example.com?'));
    expect(composeAsync).not.toHaveBeenCalled();
  });

it('falls back to a link in which the text stays text, and says when that fails too', async () => {
  expectLogged('opening the mail app');
  jest.mocked(composeAsync).mockRejectedValue(new Error('Mail services are not available'));
  const openURL = jest
    .spyOn(Linking, 'openURL')
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No app'));
  expect([await composeMail(mail), await composeMail(mail)]).toEqual([true, false]);
  expect(openURL).toHaveBeenCalledWith(
    'mailto:?subject=Feedback&body=a%26bcc%3Dx%40example.com%0A%E5%A8%83%E5%A4%B4',
  );
});
