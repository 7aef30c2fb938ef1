import type { InferType } from 'yup';
import { record, string } from './fields';
import { problem } from './problems';

/** The last row's sort key and id. */
export const cursor = string()
  .matches(/^-?\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, problem('invalid'))
  .optional();

export const pageQuerySchema = record({ cursor });
export type PageQuery = InferType<typeof pageQuerySchema>;
