import { getDocumentAsync } from 'expo-document-picker';
import { readPickedFile } from './read-picked-file';

export interface PickedFile {
  name: string;
  size: number;
  read: () => Promise<Uint8Array>;
}

/** Any file can be picked, since systems disagree on the type of a CSV file. Undefined if the user backs out. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return asset && { name: asset.name, size: asset.size ?? 0, read: () => readPickedFile(asset) };
}
