import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { showFailure } from './toast';

export interface TextFile {
  name: string;
  type: string;
  content: string;
}

const sharedFiles = (): Directory => new Directory(Paths.cache, 'shared');

/** The file stays after the sheet closes, because on Android the receiving app reads it later. */
export async function saveFile({ name, type, content }: TextFile): Promise<void> {
  const file = new File(sharedFiles(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  // Not awaited: on iOS it never settles when the user picks an app and then backs out of it.
  shareAsync(file.uri, { mimeType: type }).catch(showFailure);
}

export async function eraseSavedFiles(): Promise<void> {
  const directory = sharedFiles();
  if (directory.exists) directory.delete();
}
