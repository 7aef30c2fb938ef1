import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The picker hands over a copy in the app's cache, which is of no use once it is read. */
export async function readPickedFile({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const copy = new File(uri);
  const bytes = await copy.bytes();
  copy.delete();
  return bytes;
}
