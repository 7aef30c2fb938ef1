import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import { LOGO_SIDE } from '@/domain/limits';

export const MOST_MEGABYTES = 30;

export interface PickedLogo {
  uri: string;
  bytes: ArrayBuffer;
}

export type LogoProblem = 'unreadable' | 'tooLarge';

/** Whatever the device can read, a HEIC photo included, becomes a small PNG that the server takes. */
async function shrink({ uri, width, height }: ImagePickerAsset): Promise<PickedLogo> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LOGO_SIDE)
    context.resize(width > height ? { width: LOGO_SIDE } : { height: LOGO_SIDE });
  const image = await context.renderAsync();
  const { base64 = '' } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  context.release();
  image.release();
  return {
    uri: `data:image/png;base64,${base64}`,
    bytes: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer,
  };
}

/** Opens the system's picker, which needs no permission. Undefined if the user backs out. */
export async function pickLogo(): Promise<PickedLogo | LogoProblem | undefined> {
  try {
    const picture = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!picture) return undefined;
    return (picture.fileSize ?? 0) > MOST_MEGABYTES * 1024 * 1024 ? 'tooLarge' : await shrink(picture);
  } catch {
    return 'unreadable';
  }
}
