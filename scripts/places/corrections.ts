// What no source has, or has wrong. The points are model-labelled, and mark where most people live.

type Position = [lat: number, lng: number];

/** In the order of their numbers. */
export const VIENNA_DISTRICTS: [name: string, ...Position][] = [
  ['Innere Stadt', 48.209, 16.37],
  ['Leopoldstadt', 48.218, 16.393],
  ['Landstraße', 48.198, 16.394],
  ['Wieden', 48.192, 16.37],
  ['Margareten', 48.187, 16.355],
  ['Mariahilf', 48.195, 16.35],
  ['Neubau', 48.202, 16.348],
  ['Josefstadt', 48.211, 16.347],
  ['Alsergrund', 48.223, 16.356],
  ['Favoriten', 48.17, 16.375],
  ['Simmering', 48.17, 16.425],
  ['Meidling', 48.174, 16.327],
  ['Hietzing', 48.18, 16.283],
  ['Penzing', 48.2, 16.288],
  ['Rudolfsheim-Fünfhaus', 48.195, 16.327],
  ['Ottakring', 48.212, 16.315],
  ['Hernals', 48.223, 16.318],
  ['Währing', 48.23, 16.331],
  ['Döbling', 48.248, 16.346],
  ['Brigittenau', 48.236, 16.374],
  ['Floridsdorf', 48.27, 16.408],
  ['Donaustadt', 48.234, 16.462],
  ['Liesing', 48.142, 16.295],
];

export const LIECHTENSTEIN_POSTCODES: Record<string, [name: string, ...Position]> = {
  9485: ['Nendeln', 47.198, 9.543],
  9486: ['Schaanwald', 47.214, 9.564],
  9487: ['Gamprin-Bendern', 47.215, 9.507],
  9488: ['Schellenberg', 47.231, 9.547],
  9490: ['Vaduz', 47.142, 9.522],
  9491: ['Ruggell', 47.238, 9.525],
  9492: ['Eschen', 47.211, 9.522],
  9493: ['Mauren', 47.218, 9.544],
  9494: ['Schaan', 47.165, 9.509],
  9495: ['Triesen', 47.108, 9.528],
  9496: ['Balzers', 47.067, 9.503],
  9497: ['Triesenberg', 47.118, 9.542],
  9498: ['Planken', 47.185, 9.544],
};

export const AUSTRIAN_CENTRES: Record<string, Position> = {
  1300: [48.12, 16.563], // Wien-Flughafen
  1400: [48.235, 16.417], // Wien, United Nations
  4020: [48.293, 14.293], // Linz
  4030: [48.252, 14.317],
  4040: [48.325, 14.292],
  5023: [47.813, 13.075], // Salzburg
  5026: [47.785, 13.08],
  8010: [47.073, 15.448], // Graz
  8020: [47.068, 15.418],
  8036: [47.081, 15.467],
  8042: [47.05, 15.475],
  8043: [47.092, 15.462],
  8044: [47.106, 15.49],
  8046: [47.118, 15.405],
  8047: [47.077, 15.495],
  8053: [47.045, 15.405],

  // Villages that the sources lack or mistake, and that lie far from the next postcode.
  2031: [48.57, 16.19], // Eggendorf im Thale
  2032: [48.585, 16.24], // Enzersdorf im Thale
  3108: [48.2, 15.65], // St. Pölten-Wagram
  3344: [47.84, 14.87], // St. Georgen am Reith
  3465: [48.42, 15.93], // Königsbrunn am Wagram
  3522: [48.49, 15.39], // Lichtenau
  3713: [48.6, 15.75], // Harmannsdorf
  3814: [48.82, 15.48], // Aigen
  4090: [48.51, 13.73], // Engelhartszell
  4252: [48.53, 14.81], // Liebenau
  4854: [47.8, 13.54], // Weißenbach
  5122: [48.15, 12.84], // Ach
  5134: [48.18, 12.97], // Schwand im Innkreis
  5562: [47.25, 13.56], // Obertauern
  6183: [47.21, 11.02], // Kühtai
  6294: [47.115, 11.68], // Hintertux
  6762: [47.14, 10.16], // Stuben
  6763: [47.17, 10.16], // Zürs
  6787: [46.97, 9.92], // Gargellen
  6993: [47.32, 10.15], // Mittelberg
  8506: [46.87, 15.33], // Mettersdorf
  8614: [47.39, 15.43], // Breitenau
  8636: [47.62, 15.27], // Seewiesen
  8795: [47.55, 14.76], // Radmer
  8864: [46.96, 13.88], // Turrach
  9441: [46.92, 14.84], // Twimberg
  9565: [46.86, 13.89], // Ebene Reichenau
  9571: [46.82, 14.06], // Sirnitz
  9640: [46.68, 13.0], // Kötschach-Mauthen
  9651: [46.68, 12.93], // St. Jakob im Lesachtal
  9653: [46.69, 12.82], // Liesing
  9655: [46.7, 12.73], // Maria Luggau
  9762: [46.72, 13.29], // Weißensee
};
