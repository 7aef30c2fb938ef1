import type { hues } from './colors';
import type { Area } from '@/domain/vocabulary';
import { box, disc, HILLS, type Layer, sparkle } from './scene-parts';

export const SCENE = { width: 260, height: 100 };

/** Each area's picture, from the back to the front. Everything stands on the lower edge. */
export const AREA_SCENES: Record<Area, { hue: keyof typeof hues; layers: Layer[] }> = {
  // A rack, and a forklift with its load.
  logistics: {
    hue: 'sky',
    layers: [
      HILLS,
      ['mid', box(46, 30, 22, 26) + box(20, 68, 26, 24) + box(181, 22, 22, 18) + box(222, 74, 28, 26)],
      ['paper', box(20, 36, 22, 20) + box(50, 74, 18, 18) + box(174, 42, 36, 30) + box(232, 74, 8, 9, 0)],
      [
        'deep',
        'M14 100V22M74 100V22M14 58H74M14 94H74M113 60V28h27l15 42M168 18V90M168 74h44M158 80h10',
        3.5,
      ],
      ['deep', 'M127 68V55l13 5', 7],
      [
        'accent',
        'M96 90V66a6 6 0 0 1 6-6h17l8 10h29a5 5 0 0 1 5 5v15z' + disc(128, 42, 6.5) + box(188, 42, 8, 11, 0),
      ],
      ['deep', disc(112, 89, 11) + disc(148, 91, 9)],
      ['paper', disc(112, 89, 4) + disc(148, 91, 3)],
    ],
  },
  // A robot arm at a conveyor belt.
  manufacturing: {
    hue: 'indigo',
    layers: [
      ['soft', 'M8 100V46l38-22v22l38-22v22l38-22v22l38-22v22h40V6h18v40h34v54z'],
      ['mid', 'M52 84L68 28L128 18', 13],
      ['deep', 'M128 18v16M116 48V36h24v12M112 88v12M228 88v12', 3.5],
      ['deep', box(30, 82, 44, 22, 5) + box(94, 77, 152, 13, 6.5) + disc(68, 28, 10) + disc(128, 18, 8)],
      ['mid', box(206, 55, 24, 20)],
      [
        'paper',
        box(162, 55, 24, 20) + [103, 130, 157, 183, 210, 237].map((x) => disc(x, 83.5, 2.5)).join(''),
      ],
      ['accent', box(116, 55, 24, 20) + disc(68, 28, 4) + sparkle(178, 20, 9)],
    ],
  },
  // A ladder, a hard hat on a wall, and a toolbox.
  trades: {
    hue: 'orange',
    layers: [
      HILLS,
      [
        'mid',
        [84, 116, 148].map((x) => box(x, 86, 29, 14) + box(x, 54, 29, 13)).join('') +
          box(100, 70, 29, 13) +
          box(192, 74, 56, 28, 4),
      ],
      ['deep', 'M16 100L38 20h6l22 80M33 40h16M28 60h27M22 80h38M208 73v-9h24v9M193 85h54', 3.5],
      ['paper', box(84, 70, 13, 13) + box(132, 70, 29, 13) + box(164, 70, 13, 13) + box(215, 80, 10, 11)],
      ['accent', 'M103 46a27 28 0 0 1 54 0z' + box(124, 13, 12, 12, 3)],
      ['deep', box(96, 45, 68, 7, 3.5) + box(120, 22, 3, 14, 1.5) + box(137, 22, 3, 14, 1.5)],
      ['paper', sparkle(204, 32, 9)],
    ],
  },
  // A cup, a dish under its cover, a bottle and a glass.
  hospitality: {
    hue: 'rose',
    layers: [
      HILLS,
      ['deep', 'M57 73c14-2 14 16-2 15M20 98h44M236 84v14M228 98h16', 3.5],
      ['mid', 'M86 90a46 48 0 0 1 92 0z'],
      ['mid', 'M35 58c-7-8 7-11 0-20M48 58c-7-8 7-11 0-20', 3.5],
      ['paper', 'M24 67h35v14a15 15 0 0 1-15 15h-5a15 15 0 0 1-15-15zM225 58h22v16a11 11 0 0 1-22 0z'],
      ['paper', 'M100 76a35 36 0 0 1 20-21', 4],
      ['deep', box(78, 91, 108, 9, 4.5) + 'M194 100V60c0-9 8-9 8-18V26h8v16c0 9 8 9 8 18v40z'],
      ['accent', disc(132, 36, 7) + box(194, 68, 24, 18, 0) + sparkle(166, 26, 8)],
    ],
  },
  // A bag, a shop with its awning, and a trolley.
  retail: {
    hue: 'violet',
    layers: [
      HILLS,
      ['paper', box(78, 36, 96, 66)],
      ['mid', `M80 16h92l9 22${'a11 10 0 0 1-22 0'.repeat(5)}z` + box(86, 58, 46, 28) + box(212, 48, 14, 16)],
      [
        'deep',
        'M98 16h19l-2 22a11 10 0 0 1-22 0zM135 16h19l5 22a11 10 0 0 1-22 0z' +
          box(141, 58, 24, 44) +
          disc(212, 95, 5) +
          disc(238, 95, 5),
      ],
      ['accent', 'M26 66h34l4 34H22z' + disc(159, 80, 2.5) + disc(236, 56, 8)],
      ['paper', 'M203 62h46l-7 22h-34z' + sparkle(109, 72, 9)],
      ['deep', 'M35 73V61a8 8 0 0 1 16 0v12M191 52h9l8 32h34l7-22h-46M219 63l1 20M233 63l-2 20', 3.5],
    ],
  },
  // Binders, a screen with a chart, and a plant.
  office: {
    hue: 'teal',
    layers: [
      HILLS,
      ['deep', box(82, 20, 100, 64, 6) + box(125, 82, 14, 14) + box(108, 95, 48, 7, 3) + box(38, 44, 17, 58)],
      ['paper', box(87, 25, 90, 52) + disc(46.5, 88, 3.5) + box(42, 51, 9, 20)],
      [
        'mid',
        box(18, 52, 17, 50) +
          box(134, 54, 9, 16) +
          box(147, 45, 9, 25) +
          'M220 78c-18-4-24-18-22-30c14 4 21 16 22 30c-6-20-2-36 8-46c7 16 2 32-8 46c5-14 14-21 26-22c-2 13-12 20-26 22',
      ],
      ['mid', 'M97 37h28M97 48h20M97 59h24', 4],
      ['accent', box(160, 34, 9, 36) + 'M205 77h30l-4 23h-22z' + box(22, 59, 9, 16)],
    ],
  },
  // Someone with a headset, between a question and its answer.
  service: {
    hue: 'lime',
    layers: [
      HILLS,
      ['mid', 'M92 100a38 28 0 0 1 76 0z' + box(182, 36, 58, 36, 10) + 'M192 70h14l-16 13z'],
      ['accent', disc(130, 45, 22)],
      ['paper', box(18, 22, 62, 36, 10) + 'M56 56h14l2 13zM119 74h22l-11 14z'],
      [
        'deep',
        box(100, 36, 10, 21, 5) +
          box(150, 36, 10, 21, 5) +
          disc(136, 63, 4) +
          [35, 49, 63].map((x) => disc(x, 40, 3.5)).join(''),
      ],
      ['deep', 'M105 42a25 25 0 0 1 50 0M155 54q-2 10-18 9', 3.5],
      ['paper', 'M200 54l8 8l14-16', 5],
    ],
  },
  // A signpost and a work bag.
  other: {
    hue: 'slate',
    layers: [
      HILLS,
      ['deep', 'M48 100V20M120 44V34a5 5 0 0 1 5-5h22a5 5 0 0 1 5 5v10', 4],
      ['mid', box(92, 44, 88, 60, 8) + disc(220, 60, 20)],
      ['paper', 'M66 52H28l-9 9l9 9h38z' + sparkle(186, 24, 9)],
      ['deep', 'M94 66q42 14 84 0M220 100V62M220 76l8-8', 3.5],
      ['accent', 'M30 27h38l9 9l-9 9H30z' + box(128, 65, 16, 16, 4)],
    ],
  },
};
