// Written by `npm run catalogue:build` from the folders beside it.
import type { LanguagePack } from './pack';

export const PACKS = {
} satisfies Record<string, LanguagePack>;
