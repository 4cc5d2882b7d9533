// Short texts apart from the database: they are at hand before it opens, and when it does not.
import { File, Paths } from 'expo-file-system';

const fileOf = (name: string) => new File(Paths.document, `${name}.txt`);

/** Empty where there is none. */
export const readSmallFile = (name: string): string => (fileOf(name).exists ? fileOf(name).textSync() : '');

export const writeSmallFile = (name: string, text: string): void => fileOf(name).write(text);
