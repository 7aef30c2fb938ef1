const onlyWords = (...choices: string[]): RegExp => new RegExp(`^(?:(?:${choices.join('|')}) )+$`);

const MEANINGS = {
  yes: onlyWords(
    'ja|jo|ok|okay|passt|stimmt|genau|richtig|gut|so|danke|bitte|weiter|fertig',
    'das (?:passt|stimmt|wars|war es|ist alles|war alles|reicht)',
    'yes|yeah|yep|right|correct|fine|good|thanks|please|next|continue|done|that(?:s| is) (?:it|all|right|fine)',
  ),
  no: onlyWords('nein|nee?|nö|falsch|stimmt nicht|danke|no|nope|wrong|thanks'),
  unsure: onlyWords(
    'ich|wei(?:ß|ss?)|kann|hab|habe|es|das|noch|gar|nie|nicht|nichts|nix|keine?|ahnung|idee|plan|erfahrung',
    'gemacht|gearbeitet|viel|so|genau|leider|eigentlich|hilfe|hallo|hm+|ähm?|naja',
    'i|im|do|dont|dunno|know|have|not|no|none|never|nothing|idea|clue|sure|experience|worked|much|yet|really|help|hello|hi',
  ),
};

type Meaning = keyof typeof MEANINGS;

/** What an answer means that holds nothing but small words, such as "ja, passt" or "weiß ich nicht". */
export function smallWordsIn(text: string): Meaning | undefined {
  const words = `${text} `
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s.,!?…]+/g, ' ')
    .trimStart();
  return (Object.keys(MEANINGS) as Meaning[]).find((meaning) => MEANINGS[meaning].test(words));
}

/** "auch Büro" adds to a choice, where "Büro" replaces it. */
export function isAddition(text: string): boolean {
  return /\b(?:auch|dazu|au(?:ß|ss)erdem|too|also|as well|plus)\b|^(?:und|and)\b/i.test(text);
}
