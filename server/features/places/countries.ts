const COUNTRIES = ['DE', 'AT', 'CH', 'LI'] as const;
export type Country = (typeof COUNTRIES)[number];

/** States and cantons by country and GeoNames' admin1 code. A canton goes by that code itself: "Buchs SG". */
const STATES: Record<string, string> = {
  DE01: 'Baden-Württemberg',
  DE02: 'Bayern',
  DE03: 'Bremen',
  DE04: 'Hamburg',
  DE05: 'Hessen',
  DE06: 'Niedersachsen',
  DE07: 'Nordrhein-Westfalen',
  DE08: 'Rheinland-Pfalz',
  DE09: 'Saarland',
  DE10: 'Schleswig-Holstein',
  DE11: 'Brandenburg',
  DE12: 'Mecklenburg-Vorpommern',
  DE13: 'Sachsen',
  DE14: 'Sachsen-Anhalt',
  DE15: 'Thüringen',
  DE16: 'Berlin',
  AT01: 'Burgenland',
  AT02: 'Kärnten',
  AT03: 'Niederösterreich',
  AT04: 'Oberösterreich',
  AT05: 'Salzburg',
  AT06: 'Steiermark',
  AT07: 'Tirol',
  AT08: 'Vorarlberg',
  AT09: 'Wien',
};

export const STATE_NAMES = Object.values(STATES);

export function isCountry(code: string | undefined): code is Country {
  return COUNTRIES.some((country) => country === code);
}

export function regionName({ country, region }: { country: Country; region: string }): string {
  return STATES[country + region] ?? region;
}

/** Liechtenstein shares the Swiss postcodes, so "CH-9494" is common. */
export function isInCountry(country: Country, stated: Country | undefined): boolean {
  return !stated || country === stated || (country === 'LI' && stated === 'CH');
}
