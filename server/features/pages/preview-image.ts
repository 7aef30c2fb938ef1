import { createRequire } from 'node:module';
import { LRUCache } from 'lru-cache';
import type { OverlayOptions } from 'sharp';
import { baseLocaleOf } from '@/domain/languages/locales';
import { colors } from '@/domain/look/colors';
import type { PublicJob } from '@/domain/types/public-job';
import { FileReply } from '@/server/http/route';
import { queuePicture, sharp } from '@/server/pictures';
import { hueOf, picture, WORDMARK } from './artwork';
import { xml } from './html';
import { dotted } from './job-words';
import type { Visit } from './layout';
import { readPublicCompany, readPublicJob } from './public-jobs';
import { pageTexts } from './texts';

export const PREVIEW_SIZE = { width: 1200, height: 630 };

// A server may have no font of its own.
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
);
const NOT_IN_FONT = /[^ -\u052f\u1e00-\u2027\u20a0-\u20bf]/gu;
const MARGIN = 64;

const BOXES = {
  above: { top: 56, width: 1072, height: 48, size: 36, color: colors.muted },
  title: { top: 124, width: 1072, height: 180, size: 76, color: colors.ink },
  below: { top: 340, width: 470, height: 140, size: 36, color: colors.ink },
};

type Words = Record<keyof typeof BOXES, string>;

const drawn = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  max: 200,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: draw }) => queuePicture('small', draw),
});

/** Text in its box's size, or as much smaller as it takes to fit. */
async function lettering(box: keyof Words, words: Words): Promise<OverlayOptions[]> {
  const { top, width, height, size, color } = BOXES[box];
  const legible = words[box].replace(NOT_IN_FONT, '').trim();
  if (!/[\p{L}\p{N}]/u.test(legible)) return [];

  const { text } = xml`<span foreground="${color}">${legible}</span>`;
  const font = { font: `Inter Bold ${size}`, fontfile: FONT_FILE };
  const render = (fit?: { height: number }) =>
    sharp({ text: { text, ...font, width, wrap: 'word-char', rgba: true, ...fit } })
      .png()
      .toBuffer({ resolveWithObject: true });
  const natural = await render();
  const { data } = natural.info.height > height ? await render({ height }) : natural;
  return [{ input: data, left: MARGIN, top }];
}

async function preview(job: PublicJob, words: Words): Promise<FileReply> {
  const { width, height } = PREVIEW_SIZE;
  const ground = xml`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${hueOf(job).tint}"/>
    <svg x="540" y="380" width="650" height="250">${picture(job)}</svg>
    <svg x="${MARGIN}" y="518" width="251" height="56">${WORDMARK}</svg></svg>`.text;
  const draw = async (): Promise<Buffer> =>
    sharp(Buffer.from(ground))
      .composite([
        ...(await lettering('above', words)),
        ...(await lettering('title', words)),
        ...(await lettering('below', words)),
      ])
      .png()
      .toBuffer();
  const image = await drawn.forceFetch(JSON.stringify([words, ground]), { context: draw });
  return new FileReply(image, { type: 'png', cacheControl: 'private, max-age=3600' });
}

/** The picture that a messenger shows beside a job's link. */
export async function jobPreview({ ctx, id }: Visit & { id: string }): Promise<FileReply> {
  const job = await readPublicJob(ctx.db, id);
  return preview(job, {
    above: dotted(job.companyName, job.placeLabel),
    title: job.title,
    below: job.payText ?? '',
  });
}

export async function companyPreview({ ctx, locale, id }: Visit & { id: string }): Promise<FileReply> {
  // The font has no Arabic.
  const t = pageTexts(baseLocaleOf(locale));
  const { newest } = await readPublicCompany(ctx.db, id);
  return preview(newest, {
    above: t('poster.hiring'),
    title: t('jobsAt', { company: newest.companyName }),
    below: t('promise'),
  });
}
