import type { Place } from '@/domain/geo';
import { RADIUS_STEPS_KM } from '@/domain/radius';
import { firstNameSchema } from '@/domain/schemas/profile';
import type { NoPosition } from '@/lib/device/location';
import type { Catalogue } from '@/lib/late/modules';
import type { Answers, Dialogue, Reply } from '@/stores/onboarding-draft';
import { choose, confirm, hasAnswer, openStep, replyWith } from './dialogue';
import { hearSkills } from './hear-skills';
import { isAddition, smallWordsIn } from './small-words';

function nearestRadiusKm(km: number): number {
  return RADIUS_STEPS_KM.reduce((best, step) => (Math.abs(step - km) <= Math.abs(best - km) ? step : best));
}

/** What has to be looked up before an answer can be heard, if anything. */
export function placeQueryIn(dialogue: Dialogue, said: string, catalogue: Catalogue): string {
  return openStep(dialogue) === 'place' && !smallWordsIn(said) ? catalogue.readPlaceQuery(said) : '';
}

/** Takes a typed or spoken answer to the open question. `places` are those that its `placeQueryIn` found. */
export function hear(dialogue: Dialogue, said: string, catalogue: Catalogue, places: Place[] = []): Dialogue {
  const step = openStep(dialogue);
  if (!step) return dialogue;
  const settle = (answer: Partial<Answers>): Dialogue => confirm(choose(dialogue, answer), catalogue, said);
  const askAgain = (reply: Reply): Dialogue => replyWith(dialogue, { said, reply });

  const smallWords = smallWordsIn(said);
  const { answers, offeredPlaces } = dialogue;
  if (smallWords === 'yes' && step === 'place' && offeredPlaces.length === 1)
    return settle({ place: offeredPlaces[0] });
  if (smallWords === 'yes' && step !== 'firstName' && hasAnswer(dialogue, step)) return settle({});

  switch (step) {
    case 'firstName': {
      const firstName = catalogue.readFirstName(said);
      return firstName && firstNameSchema.isValidSync(firstName)
        ? settle({ firstName })
        : askAgain('nameUnclear');
    }
    case 'skills':
      return hearSkills(dialogue, said, catalogue);
    case 'areas': {
      const named = catalogue.readAreas(said);
      const areas = isAddition(said) ? [...new Set([...answers.areas, ...named])] : named;
      return named.length > 0 ? settle({ areas }) : askAgain('areasUnclear');
    }
    case 'jobType': {
      const jobType = smallWords === 'unsure' ? 'both' : catalogue.readJobType(said);
      return jobType ? settle({ jobType }) : askAgain('jobTypeUnclear');
    }
    case 'place': {
      if (places.length === 1) return settle({ place: places[0] });
      const withoutPlace = smallWords ? 'placeElsewhere' : 'placeNotFound';
      return { ...askAgain(places.length > 0 ? 'placeNamesakes' : withoutPlace), offeredPlaces: places };
    }
    case 'radiusKm': {
      const km = catalogue.readRadiusKm(said);
      return km ? settle({ radiusKm: nearestRadiusKm(km) }) : askAgain('radiusUnclear');
    }
  }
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
