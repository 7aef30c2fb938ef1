import { companyPagePath, jobPagePath } from '@/domain/page-paths';
import type { PublicJob } from '@/domain/types/public-job';
import type { Workload } from '@/domain/vocabulary';
import { html, Markup } from './html';
import { hoursOf, skillLabels } from './job-words';
import type { Visit } from './layout';
import { PREVIEW_SIZE } from './preview-image';

const EMPLOYMENT_TYPES: Record<Workload, string> = {
  full_time: 'FULL_TIME',
  part_time: 'PART_TIME',
  mini_job: 'PART_TIME',
  apprenticeship: 'OTHER',
};

interface Preview {
  title: string;
  description: string;
  path: string;
  imagePath: string;
}

export function previewTags({ ctx }: Visit, { title, description, path, imagePath }: Preview): Markup {
  const site = ctx.config.publicUrl;
  const properties = {
    type: 'website',
    site_name: 'Kannwas',
    title,
    description,
    url: site + path,
    image: site + imagePath,
    'image:width': PREVIEW_SIZE.width,
    'image:height': PREVIEW_SIZE.height,
    'image:alt': title,
  };
  return html`<link rel="canonical" href="${site + path}" />
    <meta name="description" content="${description}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${Object.entries(properties).map(([name, value]) => html`<meta property="og:${name}" content="${value}" />`)}`;
}

/** From a label such as "04109 Leipzig" or "Baden (Aargau, CH)". */
function postalAddress(placeLabel: string): object {
  return {
    '@type': 'PostalAddress',
    postalCode: /^\d{4,5}\b/.exec(placeLabel)?.[0],
    addressLocality: placeLabel.replace(/^\d{4,5} | \([^(]*\)$/g, ''),
    addressCountry: /\b(AT|CH|LI)\)$/.exec(placeLabel)?.[1] ?? 'DE',
  };
}

/** schema.org's JobPosting, which job search engines read. */
export function jobPostingTag({ ctx, locale }: Visit, job: PublicJob): Markup {
  const site = ctx.config.publicUrl;
  const employmentTypes = new Set(job.workloads.map((workload) => EMPLOYMENT_TYPES[workload]));
  const posting = {
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    url: site + jobPagePath(job.id),
    identifier: { '@type': 'PropertyValue', name: job.companyName, value: job.id },
    title: job.title,
    description: html`${job.description}`.text.replaceAll('\n', '<br>'),
    datePosted: job.createdAt,
    employmentType: employmentTypes.size > 0 ? [...employmentTypes] : undefined,
    workHours: hoursOf(job, locale) || undefined,
    skills: skillLabels(job.requiredSkills, locale),
    hiringOrganization: {
      '@type': 'Organization',
      name: job.companyName,
      url: site + companyPagePath(job.companyId),
      logo: job.logoUrl ? site + job.logoUrl : undefined,
    },
    jobLocation: { '@type': 'Place', address: postalAddress(job.placeLabel) },
  };
  // Without a "<", no text can end the script.
  return new Markup(
    `<script type="application/ld+json">${JSON.stringify(posting).replaceAll('<', '\\u003c')}</script>`,
  );
}
