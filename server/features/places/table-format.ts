import type { Point } from '@/domain/geo';

import { type Country, isCountry } from './countries';

export interface Town extends Point {
  name: string;
  country: Country;
  region: string;
  /** 0 when unknown. */
  population: number;
  /** Part of another town, and named after both: "Berlin-Neukölln", with the alias "Neukölln". */
  isDistrict: boolean;
  aliases: readonly string[];
}

export interface Postcode extends Point {
  code: string;
  /** Biggest first. */
  towns: [Town, ...Town[]];
}

/** A row is one line of text, which keeps the file small, its diffs readable and its type cheap. */
export interface Rows {
  towns: string[];
  postcodes: string[];
}

export interface Table {
  towns: Town[];
  postcodes: Postcode[];
}

export const biggestFirst = (a: Town, b: Town): number => b.population - a.population;

const NO_ALIASES: readonly string[] = [];

const position = ({ lat, lng }: Point): string[] => [lat.toFixed(3), lng.toFixed(3)];

export function toRows({ towns, postcodes }: Table): Rows {
  const rowNumbers = new Map(towns.map((town, row) => [town, row]));
  return {
    towns: towns.map((town) => {
      const { name, country, region, population, isDistrict, aliases } = town;
      return [name, country, region, ...position(town), population, isDistrict ? 'd' : '', ...aliases].join(
        '|',
      );
    }),
    postcodes: postcodes.map((postcode) =>
      [postcode.code, ...position(postcode), ...postcode.towns.map((town) => rowNumbers.get(town))].join('|'),
    ),
  };
}

function readTown(row: string): Town {
  const [name, country, region = '', lat, lng, population, kind, ...aliases] = row.split('|');
  if (!name || !isCountry(country)) throw new Error(`The place table has a broken town: ${row}`);
  return {
    name,
    country,
    region,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(population),
    isDistrict: kind === 'd',
    aliases: aliases.length > 0 ? aliases : NO_ALIASES,
  };
}

const hasAny = (towns: Town[]): towns is Postcode['towns'] => towns.length > 0;

function readPostcode(row: string, allTowns: Town[]): Postcode {
  const [code, lat, lng, ...rowNumbers] = row.split('|');
  const towns = rowNumbers.map((rowNumber) => allTowns[Number(rowNumber)]);
  if (!code || !towns.every((town) => town !== undefined) || !hasAny(towns)) {
    throw new Error(`The place table has a broken postcode: ${row}`);
  }
  return { code, lat: Number(lat), lng: Number(lng), towns };
}

export function fromRows(rows: Rows): Table {
  const towns = rows.towns.map(readTown);
  return { towns, postcodes: rows.postcodes.map((row) => readPostcode(row, towns)) };
}
