import type { InferType } from 'yup';
import { record, string } from './fields';
import { problem } from './problems';
import { reportSchema } from './safety';

export const visitorReportSchema = reportSchema.pick(['reason', 'note']);
export type VisitorReport = InferType<typeof visitorReportSchema>;

export const sitemapQuerySchema = record({
  part: string()
    .matches(/^[1-9]\d{0,3}$/, problem('invalid'))
    .optional(),
});
export type SitemapQuery = InferType<typeof sitemapQuerySchema>;
