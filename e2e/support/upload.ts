const TRADES = [
  ['Lagerhelfer', 'Du kommissionierst und verpackst Waren in unserem Lager.'],
  ['Koch', 'Du kochst für unsere Gäste und hältst die Küche sauber.'],
  ['Verkäufer', 'Du berätst Kunden, füllst Regale auf und kassierst.'],
];
const PLACES = ['4109;Leipzig', '80331;München', '50667;Köln', '1100;Wien'];

export const HEADER = 'Kennziffer;Stellenbezeichnung;Beschreibung;PLZ;Ort;Vergütung;Arbeitszeit';

export function jobLines(count, moreText = '') {
  return Array.from({ length: count }, (_, at) => {
    const [title, text] = TRADES[at % TRADES.length];
    return `J-${at};${title} Team ${at + 1};"${text}${moreText}";${PLACES[at % PLACES.length]};16 EUR pro Stunde;Vollzeit`;
  });
}

/** Chooses a CSV file as German Excel saves it, with a title above the header. */
export async function chooseJobFile(page, lines) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Datei wählen' }).click();
  const buffer = Buffer.from(['Offene Stellen;;', ';;', ...lines].join('\r\n'), 'latin1');
  await (await chooser).setFiles({ name: 'stellen.csv', mimeType: 'text/csv', buffer });
}
