import type { TextFile } from './save-file';

const DOWNLOAD_STARTED_MS = 60_000;

export async function saveFile({ name, type, content }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTED_MS);
}

/** A download belongs to the user, and the app keeps no copy. */
export async function eraseSavedFiles(): Promise<void> {}
