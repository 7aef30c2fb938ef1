import type { Place } from '@/domain/geo';
import { LIMITS } from '@/domain/limits';
import type { Recogniser } from '@/domain/recogniser/recogniser';
import { firstNameSchema } from '@/domain/schemas/profile';
import type { NoPosition } from '@/lib/device/location';
import type { Answers, Dialogue, Exchange, Reply } from '@/stores/onboarding-draft';
import { choose, confirm, hasAnswer, openStep, replyWith } from './dialogue';
import { hearSkills } from './hear-skills';

/** What has to be looked up before an answer can be heard, if anything. */
export function placeQueryIn(dialogue: Dialogue, said: string, recogniser: Recogniser): string {
  return openStep(dialogue) === 'place' && !recogniser.readSmallWords(said)
    ? recogniser.readPlaceQuery(said)
    : '';
}

function hearAnswer(dialogue: Dialogue, said: string, recogniser: Recogniser, places: Place[]): Dialogue {
  const step = openStep(dialogue);
  if (!step) return dialogue;
  const accept = (answer: Partial<Answers>): Dialogue => confirm(choose(dialogue, answer), recogniser, said);
  const askAgain = (reply: Reply): Dialogue => replyWith(dialogue, { said, reply });

  const smallWords = recogniser.readSmallWords(said);
  const { answers, offeredPlaces } = dialogue;
  if (smallWords === 'yes' && step === 'place' && offeredPlaces.length === 1)
    return accept({ place: offeredPlaces[0] });
  if (smallWords === 'yes' && step !== 'firstName' && hasAnswer(dialogue, step)) return accept({});

  switch (step) {
    case 'firstName': {
      const names = recogniser.readFirstNames(said).filter((name) => firstNameSchema.isValidSync(name));
      // Whoever repeats several words after being asked means them all.
      const wasAsked = dialogue.exchanges.at(-1)?.reply === 'nameChoice';
      if (names.length > 1 && !wasAsked) return replyWith(dialogue, { said, reply: 'nameChoice', names });
      return names.length > 0 ? accept({ firstName: names.at(-1) }) : askAgain('nameUnclear');
    }
    case 'skills':
      return hearSkills(dialogue, said, recogniser);
    case 'areas': {
      const areas = recogniser.readAreas(said, answers.areas);
      return areas.length > 0 ? accept({ areas }) : askAgain('areasUnclear');
    }
    case 'jobType': {
      const jobType = smallWords === 'unsure' ? 'both' : recogniser.readJobType(said);
      return jobType ? accept({ jobType }) : askAgain('jobTypeUnclear');
    }
    case 'place': {
      if (places.length === 1) return accept({ place: places[0] });
      const withoutPlace = smallWords ? 'placeElsewhere' : 'placeNotFound';
      return { ...askAgain(places.length > 0 ? 'placeNamesakes' : withoutPlace), offeredPlaces: places };
    }
    case 'radiusKm': {
      const km = recogniser.readRadiusKm(said);
      if (!km) return askAgain('radiusUnclear');
      const { min, max } = LIMITS.radiusKm;
      return km < min || km > max ? askAgain('radiusOutOfRange') : accept({ radiusKm: km });
    }
  }
}

/** Takes a typed or spoken answer to the open question. `places` are those that its `placeQueryIn` found. */
export function hear(
  dialogue: Dialogue,
  said: string,
  recogniser: Recogniser,
  places: Place[] = [],
): Dialogue {
  const next = hearAnswer(dialogue, said, recogniser, places);
  const { workloads, times } = recogniser.readWishedHours(said, openStep(dialogue) === 'jobType');
  if (workloads.length + times.length === 0) return next;

  // People name their hours whenever they think of them, also in place of an answer.
  const exchanges = next.exchanges.map((exchange): Exchange =>
    exchange.said === said && /Unclear|NotFound/.test(exchange.reply)
      ? { ...exchange, reply: 'onlyHours' }
      : exchange,
  );
  const wishes = { ...(workloads.length > 0 && { workloads }), ...(times.length > 0 && { times }) };
  return choose({ ...next, exchanges, saidOfHours: said }, wishes);
}

/** The device's position is only offered: its owner may be on a train. */
export function offerPosition(dialogue: Dialogue, position: Place | NoPosition): Dialogue {
  if (openStep(dialogue) !== 'place') return dialogue;
  if (position === 'denied') return replyWith(dialogue, { reply: 'positionDenied' });
  if (position === 'unavailable') return replyWith(dialogue, { reply: 'positionUnavailable' });
  return replyWith(
    { ...dialogue, offeredPlaces: [position] },
    { reply: 'positionFound', placeLabel: position.label },
  );
}
