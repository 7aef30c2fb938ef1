import type { LinkSharing } from './share-link';

async function share(title: string, url: string): Promise<void> {
  await navigator.share({ title, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

/** Many desktop browsers have no share sheet, and a page without TLS has neither that nor the clipboard. */
export const linkSharing: LinkSharing = {
  share: 'share' in navigator ? share : undefined,
  copy: 'clipboard' in navigator ? (url) => navigator.clipboard.writeText(url) : undefined,
};
