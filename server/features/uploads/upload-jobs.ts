import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { pick } from '@/domain/objects';
import type { UploadedJob } from '@/domain/schemas/upload';
import type { ReferencedJob, RefusedJob } from '@/domain/types/upload';
import { ownsJob } from '@/server/access/policy';
import type { Db } from '@/server/db/client';
import { jobs } from '@/server/db/schema/jobs';
import { Refusal } from '@/server/errors';
import { lockCompany } from '@/server/features/companies/company';
import { changeJob, createJob } from '@/server/features/jobs/edit-job';
import { postingFields } from '@/server/features/jobs/postings';
import type { Transaction } from '@/server/transaction';

/** Where jobs share a reference, the last in this order counts. */
export function referencedJobs(db: Db, employerId: string, reference?: string): Promise<ReferencedJob[]> {
  return db
    .select(
      pick(postingFields, [
        'id',
        'reference',
        'clientId',
        'title',
        'description',
        'hoursText',
        'payText',
        'placeLabel',
        'status',
        'takenDown',
        'waitingApplicants',
      ]),
    )
    .from(jobs)
    .where(and(ownsJob(employerId), reference ? eq(jobs.reference, reference) : isNotNull(jobs.reference)))
    .orderBy(ne(jobs.status, 'closed'), jobs.createdAt, jobs.id);
}

async function saveByReference(
  tx: Transaction,
  employerId: string,
  companyId: string,
  job: UploadedJob,
): Promise<void> {
  const { clientId, status, isPublic, ...fields } = job;
  const known = (await referencedJobs(tx.db, employerId, job.reference)).at(-1);
  const { id } = await (known
    ? changeJob(tx, employerId, known.id, known.status === 'closed' ? { ...fields, status } : fields)
    : createJob(tx, employerId, { ...fields, status, isPublic }));
  // A deleted job may still hold the fingerprint.
  await tx.db
    .update(jobs)
    .set({ clientId: null })
    .where(and(eq(jobs.companyId, companyId), eq(jobs.clientId, clientId)));
  await tx.db.update(jobs).set({ clientId }).where(eq(jobs.id, id));
}

/** The company's lock lines up a retry behind its first try, so no reference is created twice. */
export async function uploadJobs(
  tx: Transaction,
  employerId: string,
  uploaded: UploadedJob[],
): Promise<RefusedJob[]> {
  const company = await lockCompany(tx, employerId, 'no key update');
  const refused: RefusedJob[] = [];
  for (const job of uploaded) {
    // A job is refused before anything of it is written.
    await saveByReference(tx, employerId, company.id, job).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      refused.push({ reference: job.reference, error: error.details });
    });
  }
  return refused;
}

export async function closeGoneJobs(
  tx: Transaction,
  employerId: string,
  references: string[],
): Promise<void> {
  for (const reference of references)
    for (const { id, status } of await referencedJobs(tx.db, employerId, reference))
      if (status !== 'closed') await changeJob(tx, employerId, id, { status: 'closed' });
}
