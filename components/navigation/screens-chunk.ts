import { lazyChunk } from './lazy-chunk';

// Split here and not by expo-router's async routes, which also split the layouts: those then load one after the
// other, and meanwhile the address bar names the wrong screen.
export const screensChunk = lazyChunk(() => import('./screens'));
