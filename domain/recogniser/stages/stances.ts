import type { Role } from '../languages/language';
import { joinsItems, type Token } from './tokens';
import type { Word } from './words';

/** How a speaker stands to a thing. Only `claimed` things are skills that they have. */
export type Stance = 'claimed' | 'wished' | 'denied' | 'unclear';

type Spoken = Token & Partial<Pick<Word, 'is'>>;

interface Thing {
  words: Token[];
}

const MARKERS: Role[] = ['not', 'none', 'no', 'without', 'wish'];

const startOf = ({ words }: Thing): number => words[0]?.position ?? 0;
const endOf = ({ words }: Thing): number => words.at(-1)?.position ?? 0;

/** Tells for each of the things that a text names whether it is claimed, wished for or denied. */
export function findStances<Named extends Thing>(things: Named[], text: Spoken[]): (thing: Named) => Stance {
  const stances = new Map<Named, Stance>();
  const roleAt = (at: number): Role => text[at]?.role ?? 'stop';
  const thingsAt = (at: number): Named[] =>
    things.filter(({ words }) => words.some(({ position }) => position === at));

  /** A list goes on over "or", and over a comma if it ends in "or". "Kein" is said anew after "und". */
  function listGoesOn(marker: number, at: number): boolean {
    if (roleAt(at) === 'comma') {
      let end = at + 1;
      while (['content', 'comma', 'link'].includes(roleAt(end))) end++;
      return roleAt(end) === 'or';
    }
    const isBareNone = roleAt(marker) === 'none' && thingsAt(marker + 1).length > 0;
    return (
      roleAt(at) === 'or' || (!isBareNone && thingsAt(at + 1).length > 0 && !text[at + 1]?.is?.aboutWork)
    );
  }

  /** What a marker reaches to its right. Dictation has no punctuation, so a new subject or auxiliary ends that too. */
  function following(marker: number): Named[] {
    const reached: Named[] = [];
    for (let at = marker + 1; roleAt(at) !== 'stop'; at++) {
      const role = roleAt(at);
      if (role === 'subject' ? at > marker + 1 : role === 'auxiliary' && reached.length > 0) break;
      if (joinsItems({ role }) && !(reached.length > 0 && listGoesOn(marker, at))) break;
      for (const thing of thingsAt(at).filter((other) => !reached.includes(other))) {
        const next = endOf(thing) + 1;
        const opensClause = roleAt(next) === 'auxiliary' && roleAt(next + 1) === 'subject';
        const isListed = joinsItems({ role: roleAt(at - 1) }) || reached.some((other) => endOf(other) >= at);
        const isAffirmed = roleAt(next) === 'yes' && roleAt(next + 1) !== 'content';
        if (
          isAffirmed ||
          (reached.length > 0 && (opensClause || (roleAt(marker) === 'without' && !isListed)))
        )
          return reached;
        reached.push(thing);
      }
    }
    return reached;
  }

  /** What a marker at the end of its clause refers to: "Kasse nicht", "Excel und Word kann ich nicht". */
  function preceding(marker: number): Named[] {
    let end = marker - 1;
    while (thingsAt(end).length === 0) {
      const isFiniteVerb = roleAt(end) === 'content' && roleAt(end + 1) === 'subject';
      const opensClause = roleAt(end) === 'subject' && roleAt(end + 1) === 'auxiliary';
      if (
        opensClause ||
        !(isFiniteVerb || ['filler', 'subject', 'auxiliary', 'link', 'yes'].includes(roleAt(end)))
      )
        return [];
      end--;
    }
    let start = end;
    while (['content', 'and', 'or', 'link', 'place'].includes(roleAt(start))) start--;
    const isOpeningList = roleAt(end + 1) === 'auxiliary' && ['stop', 'comma'].includes(roleAt(start));
    return isOpeningList
      ? things.filter((thing) => startOf(thing) > start && startOf(thing) <= end)
      : thingsAt(end);
  }

  function isInverted(marker: number): boolean {
    let at = marker - 1;
    while (roleAt(at) === 'filler') at--;
    return roleAt(marker) === 'wish'
      ? roleAt(marker + 1) === 'subject'
      : roleAt(at) === 'subject' && roleAt(at - 1) === 'auxiliary';
  }

  for (const { role, position } of text) {
    if (!MARKERS.includes(role) || thingsAt(position).length > 0) continue;
    // "Not want" refuses, so its wish must not undo the denial.
    if (role === 'wish' && roleAt(position - 1) === 'not') continue;
    const [before, after] = [preceding(position), role === 'no' ? [] : following(position)];
    const object = text
      .slice(position + 1)
      .find((word) => !['filler', 'link', 'place', 'yes', 'auxiliary'].includes(word.role));
    if (object?.is?.trouble) continue;
    const pointsBack = before.length > 0 && (after.length === 0 || isInverted(position));
    // In "kein Geld für den Führerschein" another noun is denied, and nothing is said of the licence.
    const deniesOtherNoun =
      role === 'none' && object?.role === 'content' && thingsAt(object.position).length === 0;
    if (deniesOtherNoun) after.forEach((thing) => stances.set(thing, 'unclear'));
    else if (role === 'wish')
      (pointsBack && isInverted(position) ? before : after).forEach((thing) => stances.set(thing, 'wished'));
    else (pointsBack && role !== 'without' ? before : after).forEach((thing) => stances.set(thing, 'denied'));
  }
  return (thing) => stances.get(thing) ?? 'claimed';
}
