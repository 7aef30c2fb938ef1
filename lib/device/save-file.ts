import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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
  await shareAsync(file.uri, { mimeType: type });
}

export function eraseSavedFiles(): void {
  const directory = sharedFiles();
  if (directory.exists) directory.delete();
}
