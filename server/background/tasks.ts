import type { Context } from '@/server/context';
import { rateReplySpeed, rateWaitingCompanies } from '@/server/features/companies/reply-speed';
import type { QueuedTasks } from './queue';

export const QUEUED_TASKS: {
  [Name in keyof QueuedTasks]?: (ctx: Context, payload: QueuedTasks[Name]) => Promise<void>;
} = {
  rate_reply_speed: rateReplySpeed,
};

/** Times are UTC. Of several processes, one runs each turn. */
export const SCHEDULED_TASKS: Record<string, { cron: string; task: (ctx: Context) => Promise<void> }> = {
  rate_waiting_companies: { cron: '20 3 * * *', task: rateWaitingCompanies },
};
