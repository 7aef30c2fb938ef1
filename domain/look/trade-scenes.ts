import { box, disc, HILLS, type Layer, sparkle } from './scene-parts';

const wheels = (...centres: number[]): Layer[] => [
  ['deep', centres.map((x) => disc(x, 89, 11)).join('')],
  ['paper', centres.map((x) => disc(x, 89, 4)).join('')],
];

/** Pictures for trades that their area's picture would misdescribe. They take the area's hue. */
export const TRADE_SCENES = {
  // Building blocks, a teddy and a balloon.
  childcare: [
    HILLS,
    [
      'mid',
      disc(110, 24, 10) + disc(154, 24, 10) + disc(132, 42, 25) + disc(132, 88, 26) + box(18, 76, 24, 24),
    ],
    ['mid', 'M112 72l-14 8M152 72l14 8', 13],
    ['paper', disc(132, 51, 10) + disc(132, 90, 14) + box(45, 76, 24, 24) + sparkle(186, 22, 8)],
    [
      'deep',
      disc(122, 37, 3) +
        disc(142, 37, 3) +
        disc(132, 48, 3.5) +
        disc(106, 92, 9) +
        disc(158, 92, 9) +
        box(31, 50, 24, 24),
    ],
    ['deep', 'M220 58c-9 14 9 26 0 42', 2.5],
    ['accent', disc(220, 34, 20) + 'M220 50l5 9h-10zM43 28l16 20H27z'],
  ],
  // A first-aid bag, a beating heart and a medicine bottle.
  care: [
    HILLS,
    ['mid', 'M134 100L94 60a26 26 0 1 1 40-32a26 26 0 1 1 40 32z'],
    ['paper', 'M100 54h18l7-16l12 32l8-16h23', 5],
    ['deep', 'M34 60v-9h22v9', 3.5],
    ['paper', box(16, 60, 58, 42, 6) + box(204, 62, 34, 40, 6) + sparkle(208, 26, 9)],
    ['deep', box(41, 69, 8, 24) + box(33, 77, 24, 8) + box(208, 50, 26, 11, 3)],
    ['accent', box(204, 74, 34, 16, 0) + sparkle(66, 28, 7)],
  ],
  // A spray bottle, a bucket of suds and a broom.
  cleaning: [
    HILLS,
    [
      'paper',
      disc(112, 48, 13) +
        disc(132, 41, 17) +
        disc(153, 48, 12) +
        disc(164, 22, 5) +
        disc(104, 22, 4) +
        'M30 100V74l9-18h12l9 18v26z',
    ],
    ['mid', 'M98 54h68l-8 46h-52z' + box(30, 78, 30, 13, 0)],
    ['deep', box(93, 50, 78, 8, 4) + 'M36 56V38h28v8H53v10z' + box(198, 72, 44, 9, 3)],
    ['deep', 'M100 60q32 40 64 0M220 72V10M58 46l4 10', 3.5],
    ['accent', 'M200 81h40l6 19h-52z' + sparkle(78, 30, 8) + sparkle(192, 38, 7)],
  ],
  // A key, a shield and a padlock.
  security: [
    HILLS,
    ['deep', 'M132 12l40 14v28c0 24-18 38-40 46c-22-8-40-22-40-46V26z'],
    ['mid', 'M132 21l32 11v22c0 18-13 30-32 37c-19-7-32-19-32-37V32z'],
    ['paper', 'M117 55l11 11l20-23', 7],
    ['deep', disc(46, 54, 12) + 'M46 66v31h11M46 86h9M206 70V58a13 13 0 0 1 26 0v12', 5],
    ['accent', box(197, 68, 44, 34, 6) + sparkle(74, 26, 8)],
    ['deep', disc(219, 81, 4.5) + box(217, 82, 4, 11)],
  ],
  // Parcels, a van and the pin where it is going.
  delivery: [
    HILLS,
    ['mid', 'M74 90V38a8 8 0 0 1 8-8h76a10 10 0 0 1 8 4l18 24l12 4a8 8 0 0 1 6 8v20z' + box(28, 54, 24, 20)],
    ['paper', 'M146 38h14l16 21h-30z' + box(18, 76, 40, 24)],
    [
      'accent',
      box(92, 44, 30, 24) + box(194, 68, 8, 7) + box(34, 76, 8, 10, 0) + 'M228 62l-13-20a16 16 0 1 1 26 0z',
    ],
    ['deep', disc(228, 32, 6) + box(104, 44, 6, 9, 0) + box(70, 84, 136, 7, 3)],
    ...wheels(102, 174),
  ],
  // An articulated lorry.
  haulage: [
    HILLS,
    ['paper', box(26, 26, 142, 54, 4)],
    ['mid', 'M44 46h84M44 60h56', 7],
    ['accent', 'M174 88V40a6 6 0 0 1 6-6h30a8 8 0 0 1 7 4l13 24v26z'],
    ['deep', 'M196 42h14l10 19h-24z' + box(26, 81, 208, 8, 3)],
    ...wheels(54, 80, 158, 208),
  ],
  // A bus at its stop.
  passengers: [
    HILLS,
    ['mid', box(28, 30, 172, 60, 10)],
    ['paper', [38, 68, 98, 128].map((x) => box(x, 40, 24, 22, 3)).join('') + box(172, 40, 20, 42, 3)],
    ['deep', 'M230 100V44M182 41v40', 3.5],
    ['accent', disc(230, 34, 15) + box(28, 68, 138, 6, 0)],
    ['deep', 'M225 28v12M235 28v12M225 34h10', 3],
    ...wheels(62, 150),
  ],
  // Tyres, a car and a spanner.
  vehicles: [
    HILLS,
    [
      'mid',
      'M68 90V70a10 10 0 0 1 8-10l16-20a10 10 0 0 1 8-4h44a10 10 0 0 1 8 4l16 20l22 4a10 10 0 0 1 8 10v16z',
    ],
    ['paper', 'M88 60l13-17h19v17zM126 43h19l13 17h-32z' + sparkle(64, 30, 8)],
    ['accent', box(188, 69, 10, 8, 3) + sparkle(186, 28, 8)],
    ['deep', [58, 72.5, 87].map((y) => box(16, y, 42, 13, 6)).join('')],
    ['deep', 'M228 96V56M219 32a13 13 0 1 0 18 0', 8],
    ...wheels(98, 170),
  ],
  // A watering can, a tree and a flower.
  gardening: [
    HILLS,
    [
      'mid',
      disc(138, 32, 24) +
        disc(116, 52, 20) +
        disc(160, 52, 20) +
        disc(138, 54, 18) +
        'M220 94c2-12 10-17 20-17c-1 11-9 17-20 17',
    ],
    ['deep', 'M138 100V48M138 74l-15-15M138 64l13-12', 5],
    ['deep', 'M220 100V66M28 74c-18-2-18 20 0 18M60 90l18-20M73 65l10 9', 3.5],
    ['paper', disc(220, 45, 8) + disc(231, 53, 8) + disc(227, 65, 8) + disc(213, 65, 8) + disc(209, 53, 8)],
    [
      'accent',
      box(27, 66, 35, 36, 5) +
        disc(220, 56, 6) +
        disc(130, 26, 4.5) +
        disc(166, 52, 4.5) +
        disc(110, 48, 4.5),
    ],
  ],
  // A socket, a light bulb and a plug.
  electrics: [
    HILLS,
    ['accent', 'M118 78c0-14-15-18-15-36a29 29 0 0 1 58 0c0 18-15 22-15 36z'],
    [
      'paper',
      box(20, 54, 48, 48, 8) +
        sparkle(186, 22, 9) +
        sparkle(82, 30, 7) +
        'M136 26l-15 23h10l-3 17l15-23h-10z',
    ],
    ['mid', disc(44, 77, 16) + 'M202 52h36v10a18 18 0 0 1-36 0z'],
    ['deep', box(117, 80, 30, 8, 3) + box(121, 90, 22, 10, 4) + disc(38, 77, 3) + disc(50, 77, 3)],
    ['deep', 'M212 50V38M228 50V38M220 82c0 20-30 6-40 18', 4],
  ],
  // A radiator, and a tap over its basin.
  plumbing: [
    HILLS,
    ['deep', 'M18 58h70M18 90h70', 4],
    [
      'paper',
      [24, 39, 54, 69].map((x) => box(x, 48, 12, 52, 6)).join('') +
        'M124 78h108a24 22 0 0 1-24 22h-60a24 22 0 0 1-24-22z',
    ],
    ['mid', 'M142 72V36a20 20 0 0 1 40 0', 12],
    ['deep', box(118, 73, 120, 7, 3.5) + box(174, 35, 16, 8) + box(120, 54, 17, 7, 3)],
    ['accent', 'M182 47l7 12a8 8 0 1 1-14 0z' + disc(94, 58, 6) + sparkle(220, 36, 8)],
  ],
  // A tin of paint, a roller on a half-painted wall, and a brush.
  painting: [
    HILLS,
    ['mid', box(98, 10, 62, 32, 4) + box(20, 64, 46, 38, 4)],
    ['paper', box(20, 76, 46, 14, 0) + box(207, 56, 28, 10) + sparkle(72, 30, 8)],
    ['deep', 'M164 46h10v18h-45v12M22 64c0-24 42-24 42 0', 3.5],
    ['accent', box(92, 36, 74, 20, 7) + 'M207 55V36l28-6v25z'],
    ['deep', box(123, 73, 12, 29, 5) + 'M207 67h28l-10 10v23h-8V77z'],
  ],
  // A comb, a mirror and scissors.
  beauty: [
    HILLS,
    ['mid', disc(132, 44, 33) + box(126, 72, 12, 24) + box(108, 93, 48, 9, 4)],
    ['paper', disc(132, 44, 25)],
    ['deep', `M36 98V42${[42, 50, 58, 66, 74].map((y) => `M36 ${y}h18`).join('')}`, 4.5],
    ['deep', disc(205, 88, 9) + disc(233, 88, 9) + 'M209 79l22-44M229 79l-22-44', 4.5],
    ['accent', sparkle(132, 44, 14) + sparkle(78, 24, 7) + disc(219, 59, 3.5)],
  ],
  // A suitcase, a made bed and a lamp.
  hotel: [
    HILLS,
    ['deep', box(82, 34, 100, 40, 10) + box(80, 92, 8, 8) + box(176, 92, 8, 8) + box(206, 76, 36, 26, 3)],
    [
      'paper',
      box(92, 48, 36, 18, 7) + box(136, 48, 36, 18, 7) + box(76, 64, 112, 16, 6) + sparkle(132, 18, 8),
    ],
    ['mid', box(76, 74, 112, 20, 3) + box(22, 60, 34, 40, 5)],
    ['deep', 'M32 59V42h14v17M224 76V56M33 70v20M45 70v20', 3.5],
    ['accent', 'M214 34h20l8 23h-36z'],
  ],
} satisfies Record<string, Layer[]>;
