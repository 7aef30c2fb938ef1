import { createLocalLocks } from './local-locks';

export const locks = createLocalLocks();
