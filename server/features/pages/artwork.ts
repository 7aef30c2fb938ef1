import { SCENE } from '@/domain/look/area-scenes';
import { colors, hues } from '@/domain/look/colors';
import { sceneOf } from '@/domain/look/scene-of';
import { LETTERING, MARK } from '@/domain/look/shapes';
import type { PublicJob } from '@/domain/types/public-job';
import { type Markup, xml } from './html';

const SVG = xml`xmlns="http://www.w3.org/2000/svg" fill="none" stroke-linecap="round" stroke-linejoin="round"`;

const ICONS = {
  pay: 'M2 6h20v12H2zM15 12a3 3 0 1 0-6 0a3 3 0 1 0 6 0',
  place: 'M12 22s7-8 7-13A7 7 0 0 0 5 9c0 5 7 13 7 13zM14 9a2 2 0 1 0-4 0a2 2 0 1 0 4 0',
  hours: 'M21 12A9 9 0 1 0 3 12a9 9 0 1 0 18 0M12 6v7h5',
  next: 'M9 5l7 7l-7 7',
};

export function hueOf(job: PublicJob): (typeof hues)[keyof typeof hues] {
  return hues[sceneOf(job).hue];
}

export function picture(job: PublicJob): Markup {
  const paints = { ...hueOf(job), paper: colors.surface, accent: colors.highlight };
  const layers = sceneOf(job).layers.map(([paint, path, lineWidth]) =>
    lineWidth
      ? xml`<path d="${path}" stroke="${paints[paint]}" stroke-width="${lineWidth}"/>`
      : xml`<path d="${path}" fill="${paints[paint]}"/>`,
  );
  return xml`<svg ${SVG} class="picture" aria-hidden="true" viewBox="0 0 ${SCENE.width} ${SCENE.height}"
    preserveAspectRatio="xMidYMax meet">${layers}</svg>`;
}

export function icon(name: keyof typeof ICONS): Markup {
  return xml`<svg ${SVG} class="icon" aria-hidden="true" viewBox="0 0 24 24" stroke="currentColor"
    stroke-width="1.6"><path d="${ICONS[name]}"/></svg>`;
}

export const WORDMARK = xml`<svg ${SVG} class="wordmark" role="img" aria-label="Kannwas" viewBox="0 0 448 ${MARK.size}">
  <rect width="${MARK.size}" height="${MARK.size}" rx="${MARK.cornerRadius}" fill="${colors.action}"/>
  <circle cx="${MARK.head.cx}" cy="${MARK.head.cy}" r="${MARK.head.r}" fill="${colors.highlight}"/>
  <path d="${MARK.body}" stroke="${colors.inverse}" stroke-width="${MARK.strokeWidth}"/>
  <path d="${LETTERING.letters}" stroke="${colors.ink}" stroke-width="${LETTERING.strokeWidth}"
    transform="translate(128 19) scale(.94)"/></svg>`;
