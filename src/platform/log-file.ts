import { File, Paths } from 'expo-file-system';

// Apart from the database, so that it also tells why that did not open.
const file = () => new File(Paths.document, 'log.txt');

export const readLogFile = (): string => (file().exists ? file().textSync() : '');

export const writeLogFile = (text: string): void => file().write(text);
