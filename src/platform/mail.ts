import { composeAsync } from 'expo-mail-composer';
import { Linking, Platform } from 'react-native';
import { logError } from './log';

interface Mail {
  /** Empty for no recipient. */
  to: string;
  subject: string;
  body: string;
}

/** Answers whether a mail app was asked to open. Whether anything was sent cannot be known. */
export function composeMail({ to, subject, body }: Mail): Promise<boolean> {
  const link = `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
  const openLink = () => Linking.openURL(link);
  // The composer of iOS needs an Apple Mail account. That of the web writes spaces as plus signs, and that
  // of Android offers no mail app on some phones, and still reports success.
  const opening =
    Platform.OS === 'ios'
      ? composeAsync({ recipients: to ? [to] : [], subject, body }).catch(openLink)
      : openLink();
  return opening.then(
    () => true,
    (error: unknown) => {
      logError('opening the mail app', error);
      return false;
    },
  );
}
