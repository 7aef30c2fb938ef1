import { jobPath } from '@/domain/screen-paths';

const JOB_PAGE = /^(?:https:\/\/[^/]+|kannwas:\/*)?\/j\/([\w-]+)/;

/** A job's web page opens as Job Detail. Every other link names its screen already. */
export function screenOfLink({ path: link }: { path: string }): string {
  const jobId = JOB_PAGE.exec(link)?.[1];
  return jobId ? jobPath(jobId) : link;
}
