import { composeAsync } from 'expo-mail-composer';
import { Linking } from 'react-native';

interface Mail {
  /** Empty for no recipient. */
  to: string;
  subject: string;
  body: string;
}

/** Answers whether a mail app was asked to open. Whether anything was sent cannot be known. */
export function composeMail({ to, subject, body }: Mail): Promise<boolean> {
  const link = `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
  // The composer of iOS needs an Apple Mail account; a link reaches any mail app.
  return composeAsync({ recipients: to ? [to] : [], subject, body })
    .catch(() => Linking.openURL(link))
    .then(
      () => true,
      () => false,
    );
}
