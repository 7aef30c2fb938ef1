import type { InferType } from 'yup';
import { id, record } from './fields';

export const revokeSchema = record({ sessionId: id() });
export type RevokeInput = InferType<typeof revokeSchema>;

export const accountStatusSchema = record({ userId: id() });
export type AccountStatusInput = InferType<typeof accountStatusSchema>;
