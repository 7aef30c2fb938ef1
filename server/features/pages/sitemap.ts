import { companyPagePath, jobPagePath } from '@/domain/page-paths';
import type { Context } from '@/server/context';
import { jobs } from '@/server/db/schema/jobs';
import { jobSummaryFields } from '@/server/features/jobs/postings';
import { FileReply } from '@/server/http/route';
import { xml } from './html';
import { isOnTheWeb } from './public-jobs';

// A sitemap holds 50,000 addresses, and each job may bring its company's.
const JOBS_PER_PART = 10_000;

function addressList({ config }: Context, list: string, entry: string, paths: string[]): FileReply {
  const entries = paths.map((path) => xml`<${entry}><loc>${config.publicUrl + path}</loc></${entry}>`);
  const { text } = xml`<?xml version="1.0" encoding="UTF-8"?>
    <${list} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${entries}</${list}>`;
  return new FileReply(text, { type: 'xml' });
}

/** All public jobs and their companies, or an index of parts once there are too many for one file. */
export async function sitemap(ctx: Context, part?: string): Promise<FileReply> {
  const parts = part ? 1 : Math.ceil((await ctx.db.$count(jobs, isOnTheWeb)) / JOBS_PER_PART);
  if (parts > 1) {
    const paths = Array.from({ length: parts }, (_, index) => `/sitemap.xml?part=${index + 1}`);
    return addressList(ctx, 'sitemapindex', 'sitemap', paths);
  }
  const listed = await ctx.db
    .select({ id: jobs.id, companyId: jobSummaryFields.companyId })
    .from(jobs)
    .where(isOnTheWeb)
    .orderBy(jobs.id)
    .offset((Number(part ?? 1) - 1) * JOBS_PER_PART)
    .limit(JOBS_PER_PART);
  const paths = new Set(listed.flatMap(({ id, companyId }) => [jobPagePath(id), companyPagePath(companyId)]));
  return addressList(ctx, 'urlset', 'url', [...paths]);
}

export function robots({ config }: Context): FileReply {
  return new FileReply(`User-agent: *\nDisallow: /apply/\n\nSitemap: ${config.publicUrl}/sitemap.xml\n`, {
    type: 'txt',
  });
}
