import { inOwnDirection } from '@/domain/languages/direction';
import { jobPagePath } from '@/domain/page-paths';
import type { PublicJob } from '@/domain/types/public-job';
import type { Locale } from '@/domain/vocabulary';
import { hueOf, icon, picture } from './artwork';
import { type Content, html, type Markup } from './html';
import { dotted, hoursOf, kindLabels } from './job-words';
import { pageTexts } from './texts';

export function chips(labels: string[]): Markup {
  return html`<ul class="chips">
    ${labels.map((label) => html`<li>${label}</li>`)}
  </ul>`;
}

export function section(title: string, ...content: Content[]): Markup {
  return html`<section class="card stack">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function prose(text: string): Content {
  return text && html`<p class="prose">${text}</p>`;
}

export function pictureHead(job: PublicJob, above: Markup): Markup {
  const { tint, soft, deep } = hueOf(job);
  return html`<div class="head" style="${`background:${tint};border-color:${soft};color:${deep}`}">
    ${above}${picture(job)}
  </div>`;
}

export function companyLine({ logoUrl, companyName }: PublicJob, words: Content): Markup {
  const logo = logoUrl
    ? html`<img class="logo" src="${logoUrl}" alt="" />`
    : html`<span class="logo" aria-hidden="true">${[...companyName][0]?.toUpperCase()}</span>`;
  return html`<div class="row">
    ${logo}
    <div>${words}</div>
  </div>`;
}

export function replySpeedLine({ replySpeed }: PublicJob, locale: Locale): Content {
  return replySpeed && html`<p class="muted">${pageTexts(locale)(`common:replySpeed.${replySpeed}`)}</p>`;
}

export function facts(job: PublicJob, locale: Locale, withoutPay?: string): Markup {
  const lines = [
    ['pay', job.payText ? html`<b>${job.payText}</b>` : withoutPay],
    ['place', job.placeLabel],
    ['hours', hoursOf(job, locale)],
  ] as const;
  return html`<ul class="facts">
    ${lines.map(([name, text]) => text && html`<li class="row">${icon(name)}<bdi>${text}</bdi></li>`)}
  </ul>`;
}

export function jobList(jobs: PublicJob[], locale: Locale): Markup {
  const rows = jobs.map(
    (job) =>
      html`<li>
        <a class="row" href="${jobPagePath(job.id)}">
          <div>
            <b>${job.title}</b>
            <p class="muted">${dotted(inOwnDirection(job.placeLabel, locale), ...kindLabels(job, locale))}</p>
            ${job.payText && html`<p class="muted"><bdi>${job.payText}</bdi></p>`}
          </div>
          ${icon('next')}
        </a>
      </li>`,
  );
  return html`<ul class="list">
    ${rows}
  </ul>`;
}
