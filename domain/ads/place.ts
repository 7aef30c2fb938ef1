import { labelled } from './text';

const LABELS = 'arbeitsort|dienstort|einsatzort|standort|ort|location';
const NAME = String.raw`\p{Lu}\p{L}{1,30}(?:-\p{L}{1,30}){0,3}`;
const TOWN = String.raw`(?:(?:Bad|Sankt|St\.) ?)?${NAME}(?: (?:am|an der|im|ob der) ${NAME})?`;
const STREET = String.raw`(?:${NAME}er )?${NAME}\.? \d{1,3} ?[a-z]?`;
const COUNTED = String.raw`(?:Euro?|EURO?|CHF|Franken|Brutto|Netto)\b|Mitarbeite|Kolleg`;
/** A year is followed by a capital as often as a postcode is, so 20xx counts only after a street. */
const POSTAL = new RegExp(
  String.raw`(?:(${STREET})(?:, |\n+| )|(?:^|, |\bin |• )(?!20[23]\d))(?:(?:A|D|CH)-)?(\d{4,5} (?!${COUNTED})${TOWN})`,
  'gmu',
);
const WORKPLACE =
  'filiale|standort|niederlassung|restaurant|hotel|lager|werk|betrieb|praxis|büro|laden|markt|café|bäckerei|team';
const OUR_WORKPLACE_IN = new RegExp(
  String.raw`(?:unser\S* (?:\S+ )?\S*(?:${WORKPLACE}) in|(?:am|den|unseren) Standort) (.+)`,
  'i',
);
const NO_TOWN =
  /^(?:voll|teil|fest|früh|spät|nacht|[vt]z\b|deutschland|österreich|schweiz|home|remote|ihre|deine|unser|hotel|restaurant|region|(?:de[rm]|die|das|raum|wir|in|im)\b)|(?:ung|schicht|dienst|arbeit|ort|basis|nähe|schaft|stra(?:ß|ss)e)$/i;
const POSTCODE_AS_TYPED = /^\d{4,5}(?: \p{L}+)?$/u;
const RIVER = '(?:Oder|Main|Saale|Donau|Lahn|Rhein|Ruhr|Neckar|Elbe|Weser)';
/** With the river that tells it from a namesake. */
const TOWN_AT_START = new RegExp(
  String.raw`^${TOWN}(?![\p{L}-]| \p{Lu}| (?:und|oder) \p{Lu})(?: \(${RIVER}\)|/${RIVER}\b)?`,
  'u',
);
const LINES_OF_HEADER = 4;

interface Address {
  postcode: string;
  town: string;
  whole: string;
}

function postalAddresses(text: string): Address[] {
  return [...text.matchAll(POSTAL)].map(([, street, place = '']) => {
    const [postcode = '', town = ''] = place.split(' ');
    return { postcode, town, whole: street ? `${street}, ${place}` : place };
  });
}

function townAtStart(text = ''): string | undefined {
  const town = TOWN_AT_START.exec(text)?.[0];
  return town && !NO_TOWN.test(town) ? town : undefined;
}

/** Where the work is, if the ad leaves no doubt. Otherwise the job lies at the company's address. */
export function findPlace(title: string, ad: string): string | undefined {
  const stated = labelled(ad, LABELS) ?? '';
  const [statedAddress] = postalAddresses(stated);
  if (statedAddress) return statedAddress.whole;
  if (POSTCODE_AS_TYPED.test(stated)) return stated;

  const addresses = postalAddresses(ad);
  const town = [stated, / in (.+)/.exec(title)?.[1], OUR_WORKPLACE_IN.exec(ad)?.[1]]
    .map(townAtStart)
    .find(Boolean);
  if (town) return addresses.find(({ whole }) => whole.endsWith(town))?.whole ?? town;

  const address = addresses.at(-1);
  if (!address || addresses.some(({ postcode }) => postcode !== address.postcode)) return undefined;
  // An address that stands only under the ad may be the head office's.
  const header = ad.split(/\n+/, LINES_OF_HEADER).join('\n');
  const isNamedAsPlace = ad.includes(`in ${address.postcode}`) || ad.split(address.town).length > 2;
  return isNamedAsPlace || header.includes(address.postcode) ? address.whole : undefined;
}
