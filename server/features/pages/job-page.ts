import { companyPagePath, jobPagePath } from '@/domain/page-paths';
import type { PublicJob } from '@/domain/types/public-job';
import type { Locale } from '@/domain/vocabulary';
import type { FileReply } from '@/server/http/route';
import { html, type Markup } from './html';
import { dotted, kindLabels, skillLabels } from './job-words';
import { page, type Visit } from './layout';
import { locatorMap } from './map';
import { chips, companyLine, facts, jobList, pictureHead, prose, replySpeedLine, section } from './parts';
import { readPublicCompany, readPublicJob } from './public-jobs';
import { jobPostingTag, previewTags } from './search-tags';
import { pageTexts } from './texts';

const OTHER_JOBS_SHOWN = 3;

function overview(job: PublicJob, locale: Locale): Markup {
  const t = pageTexts(locale);
  const employer = html`<bdi>${dotted(job.companyName, job.branch)}</bdi>`;
  return html`<div class="card">
    ${pictureHead(job, chips([t(`common:area.${job.area}`), ...kindLabels(job, locale)]))}
    <div class="stack">
      ${companyLine(job, [employer, replySpeedLine(job, locale)])}
      <h1>${job.title}</h1>
      ${facts(job, locale, t('noPay'))}
    </div>
  </div>`;
}

function skills({ requiredSkills, niceSkills }: PublicJob, locale: Locale): Markup {
  const t = pageTexts(locale);
  return section(
    t('requiredSkills'),
    chips(skillLabels(requiredSkills, locale)),
    niceSkills.length > 0 && [html`<h3>${t('niceSkills')}</h3>`, chips(skillLabels(niceSkills, locale))],
  );
}

async function company({ ctx, locale }: Visit, job: PublicJob): Promise<Markup> {
  const t = pageTexts(locale);
  const { items } = await readPublicCompany(ctx.db, job.companyId);
  const others = items.filter(({ id }) => id !== job.id).slice(0, OTHER_JOBS_SHOWN);
  return section(
    t('company'),
    prose(job.companyDescription || job.companyName),
    others.length > 0 && [html`<h3>${t('otherJobs')}</h3>`, jobList(others, locale)],
    html`<a class="link" href="${companyPagePath(job.companyId)}">${t('allJobs')}</a>`,
  );
}

export async function jobPage(visit: Visit & { id: string }): Promise<FileReply> {
  const { ctx, locale, id } = visit;
  const t = pageTexts(locale);
  const job = await readPublicJob(ctx.db, id);
  const path = jobPagePath(job.id);
  const title = dotted(job.title, job.companyName);
  const description = `${dotted(job.placeLabel, ...kindLabels(job, locale), job.payText)}. ${t('promise')}`;
  const posted = new Date(job.createdAt).toLocaleDateString(locale, {
    dateStyle: 'long',
    numberingSystem: 'latn',
    timeZone: 'Europe/Berlin',
  });

  return page(visit, {
    title,
    tags: [
      previewTags(visit, { title, description, path, imagePath: `${path}/preview.png` }),
      jobPostingTag(visit, job),
    ],
    content: [
      overview(job, locale),
      skills(job, locale),
      section(
        t('about'),
        prose(job.description),
        html`<p class="muted">${t('posted', { date: posted })}</p>`,
      ),
      section(t('where'), locatorMap(job)),
      await company(visit, job),
      html`<a class="link muted" rel="nofollow" href="${path}/report">${t('report.title')}</a>`,
    ],
    action: html`<a class="button" rel="nofollow" href="${ctx.config.publicUrl}/apply/${job.id}"
        >${t('apply')}</a
      >
      <p class="muted">${t('promise')}</p>`,
  });
}
