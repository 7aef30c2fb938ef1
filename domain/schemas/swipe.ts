import type { InferType } from 'yup';
import { SWIPE_DIRECTIONS } from '@/domain/vocabulary';
import { choice, clientId, id, record } from './fields';

export const swipeSchema = record({ jobId: id(), direction: choice(SWIPE_DIRECTIONS), clientId: clientId() });
export type SwipeInput = InferType<typeof swipeSchema>;

export const undoSkipSchema = record({ swipeClientId: clientId() });
export type UndoSkipInput = InferType<typeof undoSkipSchema>;
