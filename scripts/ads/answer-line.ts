import { readAd } from '@/domain/ads/read-ad';
import { recogniser } from '@/domain/recogniser/recogniser';

const LONGEST_QUOTE = 40;

function parsed(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

/** A bad line gets an answer too, so that the answers stay in step with the lines. */
export function answerLine(line: string): ReturnType<typeof readAd>['fields'] | { error: string } {
  const ad = parsed(line);
  if (typeof ad !== 'string')
    return { error: `Not a JSON string. Put the ad in double quotes: ${line.slice(0, LONGEST_QUOTE)}` };
  return { requiredSkills: [], niceSkills: [], ...readAd(ad, recogniser).fields };
}
