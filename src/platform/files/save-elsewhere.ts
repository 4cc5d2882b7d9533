import type { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { fillFile } from './folder';
import { pickDirectory } from './pick-directory';
import type { Fill } from './types';

async function writeInto(file: File, fill: Fill): Promise<void> {
  // In a picked folder Android may close a handle early. On iOS, appending to a full drive ends the app.
  if (Platform.OS === 'android')
    return fill(async (pieces) => pieces.forEach((piece) => file.write(piece, { append: true })));
  return fillFile(file, fill);
}

/** Saves a file without using the app's own storage: on a phone, into a picked folder. False if cancelled. */
export async function saveElsewhere(name: string, type: string, fill: Fill): Promise<boolean> {
  const folder = await pickDirectory();
  if (!folder) return false;
  const file = folder.createFile(name, type);
  try {
    await writeInto(file, fill);
    return true;
  } catch (error) {
    file.delete();
    throw error;
  }
}
