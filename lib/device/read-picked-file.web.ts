import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPickedFile({ file }: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array((await file?.arrayBuffer()) ?? new ArrayBuffer(0));
}
