import { smallint, text } from 'drizzle-orm/pg-core';
import { TIMES, WORKLOADS } from '@/domain/vocabulary';
import { hoursMaskOf } from './hours-mask';

/** Jobs and profiles both have these. */
export const hoursColumns = {
  workloads: text({ enum: WORKLOADS }).array().notNull().default([]),
  times: text({ enum: TIMES }).array().notNull().default([]),
  hoursMask: smallint().notNull().generatedAlwaysAs(hoursMaskOf()),
};
