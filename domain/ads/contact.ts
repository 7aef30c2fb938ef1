import { containsPhoneNumber, findPhoneNumbers, withoutPhoneNumbers } from '@/domain/phone';
import { BULLET } from './plain-text';
import { anySpelling, isHeading, type LeftOut, sentencesOf } from './text';

const EMAIL = /[\p{L}\d._+-]{1,64}(?: ?@ ?| ?[([]at[)\]] ?)[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{2,63})+/giu;
const HOW_TO_APPLY = anySpelling({
  source: [
    String.raw`bewirb|\bbewerben\b|bewerbung(?:en|sunterlagen|sschreiben|smappe|sformular|sportal|slink|sfrist|sschluss)?\b`,
    String.raw`lebenslauf|motivationsschreiben|terminvereinbarung (?:bei|unter|mit)|kontaktier(?:e|en sie) (?:uns|mich)`,
    String.raw`\bruf(?:e|en sie)? (?:uns|mich|einfach|gerne?) .{0,40}\ban\b|\bmelde(?:n sie sich| dich) |\bschreib(?:e|en sie)? uns`,
    String.raw`(?:bei|für) (?:\S+ ){0,2}(?:rück)?(?:fragen|auskünfte)\b.{0,120}(?:wenden?|verfügung|erreich|kontakt)`,
    String.raw`auskünfte (?:erteilt|gibt|erhalten)|gerne auskunft`,
    String.raw`^(?:• )?(?:ansprech(?:partner|person)\S*|fax|mobil|e-?mail|web|homepage) ?:`,
    String.raw`^(?:• )?kontakt(?:e|(?:daten|person|aufnahme|adresse|info|möglich|[/-])\S*)? ?:`,
    String.raw`^(?:• )?tel(?:e(?:fon|phone|fax))?(?:isch|(?:nummer|nr|[./-])\S*)? ?:`,
    String.raw`\bapply (?:now|online|via|at|by|here|today)|\bto apply\b|your (?:application|cv|resume)\b|contact us`,
  ].join('|'),
  flags: 'iu',
});
/** Tasks that sound alike: screening applications, and being there for the guests' questions. */
const A_TASK = anySpelling(
  /\b(?:sicht(?:est|ung)|vorauswahl) (?:\S+ ){0,2}bewerbung|bewerbung\S* sichten|\bsteh(?:st|en) (?:\S+ ){0,2}(?:gästen|kund)/i,
);
const OPENS_CONTACT =
  /^(?:(?:ihre?|deine?|unser|your) )?(?:kontakt(?:daten|person|informationen)?|ansprech(?:partner|person)\S*|contact|interessiert|interesse geweckt|noch fragen)[:?]?$|(?:interesse(?: geweckt)?|interessant|neugierig geworden)\?$/iu;
/** A line that belongs to the job even among contact details. */
const ABOUT_THE_JOB =
  /€|\b(?:eur|euro|chf)\b|arbeitszeit|vollzeit|teilzeit|arbeitsort|wir bieten|aufgaben|profil|benefits|anforderung|eintritt/i;
const LONGEST_ADDRESS_LINE = 60;

const hasContactDetails = (text: string): boolean => text.search(EMAIL) >= 0 || containsPhoneNumber(text);

export function withoutContactDetails(text: string): { text: string; leftOut: LeftOut[] } {
  const withoutMail = text.replace(EMAIL, '');
  const details = [
    ...(text.match(EMAIL) ?? []),
    ...findPhoneNumbers(withoutMail).map(({ written }) => written),
  ];
  return {
    text: withoutPhoneNumbers(withoutMail),
    leftOut: details.map((detail) => ({ reason: 'contact', text: detail })),
  };
}

function reasonToLeaveOut(sentence: string): LeftOut['reason'] | undefined {
  const isApplying = (HOW_TO_APPLY.test(sentence) && !A_TASK.test(sentence)) || OPENS_CONTACT.test(sentence);
  if (/\d/.test(sentence) && /€|\b(?:eur|euro|chf)\b/i.test(sentence)) return undefined;
  if (hasContactDetails(sentence)) return isApplying || !ABOUT_THE_JOB.test(sentence) ? 'contact' : undefined;
  return isApplying ? 'how_to_apply' : undefined;
}

/** Contact is through the app. Drops each sentence on how to apply, and the name and address lines under it. */
export function withoutContact(ad: string): { text: string; leftOut: LeftOut[] } {
  const leftOut: LeftOut[] = [];
  let passage: LeftOut | undefined;

  function leaveOut(text: string, reason: LeftOut['reason']): void {
    if (passage) passage.text += `\n${text}`;
    else leftOut.push((passage = { reason, text }));
    if (reason === 'contact') passage.reason = reason;
  }

  const lines = ad.split('\n').flatMap((line, at, all) => {
    if (line === '') return line;
    const opensSection = isHeading(line) && (line.endsWith(':') || all[at + 1]?.startsWith(BULLET));
    const isAddressLine =
      line.length <= LONGEST_ADDRESS_LINE &&
      line.startsWith(BULLET) === passage?.text.startsWith(BULLET) &&
      (!line.startsWith(BULLET) || /:$/m.test(passage.text)) &&
      !opensSection &&
      !ABOUT_THE_JOB.test(line) &&
      !/\p{Ll}{4}[.!]$/u.test(line);
    const kept = sentencesOf(line).filter((sentence) => {
      const reason = reasonToLeaveOut(sentence) ?? (isAddressLine ? passage?.reason : undefined);
      if (reason) leaveOut(sentence, reason);
      else passage = undefined;
      return !reason;
    });
    return kept.length > 0 ? kept.join(' ') : [];
  });
  const rest = withoutContactDetails(
    lines
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
  );
  return { text: rest.text, leftOut: [...leftOut, ...rest.leftOut] };
}
