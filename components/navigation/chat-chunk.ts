import { lazyChunk } from './lazy-chunk';

/** Apart from the other screens, since its libraries outweigh them all. */
export const chatChunk = lazyChunk(() => import('@/components/chat/room/ChatScreen'));
