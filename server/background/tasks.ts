import type { Context } from '@/server/context';
import { mailJobAlerts, retryJobAlert } from '@/server/features/alerts/job-alerts';
import { askIfStillOpen, mailStillOpen } from '@/server/features/alerts/still-open';
import { promptAboutInterviews } from '@/server/features/chat/interview-prompts';
import { mailInvitation, mailTeamChange } from '@/server/features/colleagues/mails';
import { rateReplySpeed, rateWaitingCompanies } from '@/server/features/companies/reply-speed';
import { mailMeasure } from '@/server/features/moderation/measure-mail';
import { mailNewPasskey } from '@/server/features/passkeys/passkey-mail';
import { logErasure } from '@/server/features/privacy/erasure-log';
import { purgeExpired } from '@/server/features/privacy/purge';
import { mailReportAlert, mailReportOutcome, mailReportReceipt } from '@/server/features/safety/report-mails';
import { mailDigest, queueMissingDigests } from '@/server/features/notifications/digest';
import { remindEmployers } from '@/server/features/notifications/reminders';
import type { QueuedTasks } from './queue';
import { releaseStuckJobs } from './stuck-jobs';

export const QUEUED_TASKS: {
  [Name in keyof QueuedTasks]: (ctx: Context, payload: QueuedTasks[Name]) => Promise<void>;
} = {
  queue_digests: queueMissingDigests,
  mail_digest: mailDigest,
  rate_reply_speed: rateReplySpeed,
  mail_report_alert: mailReportAlert,
  mail_report_receipt: mailReportReceipt,
  mail_report_outcome: mailReportOutcome,
  mail_measure: mailMeasure,
  mail_job_alerts: mailJobAlerts,
  retry_job_alert: retryJobAlert,
  mail_still_open: mailStillOpen,
  mail_invitation: mailInvitation,
  mail_team_change: mailTeamChange,
  mail_new_passkey: mailNewPasskey,
  log_erasure: logErasure,
};

/** Times are UTC. Of several processes, one runs each turn. */
export const SCHEDULED_TASKS: Record<string, { cron: string; task: (ctx: Context) => Promise<void> }> = {
  start_job_alerts: { cron: '0 6 * * *', task: mailJobAlerts },
  ask_if_still_open: { cron: '0 8 * * *', task: askIfStillOpen },
  purge_expired: { cron: '40 * * * *', task: purgeExpired },
  remind_employers: { cron: '0 7 * * *', task: remindEmployers },
  prompt_about_interviews: { cron: '*/10 * * * *', task: promptAboutInterviews },
  release_stuck_jobs: { cron: '*/5 * * * *', task: releaseStuckJobs },
  // The queue drops a keyed job that is added in the instant in which its twin starts. This finds what that left.
  queue_missing_digests: { cron: '*/5 * * * *', task: queueMissingDigests },
  rate_waiting_companies: { cron: '20 3 * * *', task: rateWaitingCompanies },
};
