import { labelled } from './text';

const LABELS = 'arbeitsort|dienstort|einsatzort|standort|ort|location';
const NAME = String.raw`\p{Lu}\p{L}+(?:-\p{L}+)*`;
const TOWN = String.raw`(?:(?:Bad|Sankt|St\.) ?)?${NAME}(?: (?:am|an der|im|ob der) ${NAME})?`;
const STREET = String.raw`(?:${NAME}er )?${NAME}\.? \d{1,3} ?[a-z]?`;
/** A year is followed by a capital as often as a postcode is, so 20xx counts only after a street. */
const POSTAL = new RegExp(
  String.raw`(?:(${STREET})(?:, |\n+| )|(?:^|, |\bin |• )(?!20[23]\d))(?:(?:A|D|CH)-)?(\d{4,5} ${TOWN})`,
  'gmu',
);
const WORKPLACE_IN = new RegExp(
  String.raw`(?:(?:[Ff]iliale|[Ss]tandort|Niederlassung) in|(?:am|den|unseren) Standort) (${TOWN})`,
  'u',
);
const NO_TOWN =
  /^(?:voll|teil|fest|deutschland|österreich|schweiz|home|remote|de[rm]\b|die\b|das\b|ihre|deine|unser|hotel|restaurant|region|raum\b|wir\b|in\b|im\b)/i;

function postalAddresses(text: string): { town: string; whole: string }[] {
  return [...text.matchAll(POSTAL)].map(([, street, town = '']) => ({
    town,
    whole: street ? `${street}, ${town}` : town,
  }));
}

/** Where the work is, if the ad leaves no doubt. Otherwise the job lies at the company's address. */
export function findPlace(ad: string): string | undefined {
  const stated = labelled(ad, LABELS) ?? '';
  const everywhere = postalAddresses(ad);
  const town = [
    new RegExp(`^${TOWN}(?=$|,| [(/|-])`, 'u').exec(stated)?.[0],
    WORKPLACE_IN.exec(ad)?.[1],
  ].find((name) => name && !NO_TOWN.test(name));
  if (postalAddresses(stated)[0]) return postalAddresses(stated)[0]?.whole;
  if (town) return everywhere.find((address) => address.town.includes(town))?.whole ?? town;
  const postcodes = new Set(everywhere.map((address) => parseInt(address.town)));
  return postcodes.size === 1 ? everywhere.at(-1)?.whole : undefined;
}
