import {HUE_RAMPS, NEUTRAL_COLORS} from '@michikusa/core/brand/palette';

const {lime, violet, green, orange, red, yellow, sky} = HUE_RAMPS;
const WHITE = NEUTRAL_COLORS.surface.DEFAULT;
const INK = NEUTRAL_COLORS.ink.DEFAULT;

type Placement = [x: number, y: number, scale?: number, rotation?: number];

function fillPath(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

function strokePath(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function fillCircle(
  x: number,
  y: number,
  radius: number,
  color: string,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

function repeatShapes(shapes: string[], ...placements: Placement[]): string {
  return placements
    .map(
      ([x, y, scale = 1, rotation = 0]) =>
        `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${rotation})">${shapes.join('')}</g>`,
    )
    .join('');
}

function drawScene(background: string, shapes: string[]): string {
  return fillPath('M0 0h400v200H0z', background) + shapes.join('');
}

const CLOUD = [strokePath('M0 0h40M12-9h18', WHITE, 13)];
const SPARKLE = [
  fillPath('M0-9Q1-1 9 0Q1 1 0 9Q-1 1-9 0Q-1-1 0-9', yellow[500]),
];
const RICE_EAR = [
  strokePath('M0 0C-2-40 2-84 38-72M0 0C-4-24-12-40-22-50', lime[700], 2),
  repeatShapes(
    [
      `<ellipse cy="-6" rx="3.4" ry="6.5" fill="${orange[500]}"/><ellipse cx="3" cy="6" rx="3.4" ry="6.5" fill="${yellow[500]}"/>`,
    ],
    [3, -48, 1, -55],
    [8, -60, 1, -35],
    [17, -70, 1, -5],
    [28, -74, 1, 25],
    [39, -71, 1, 50],
  ),
];
const MANDARIN = [
  fillCircle(0, 0, 24, orange[500]),
  strokePath('M-16-5a17 17 0 0 1 8-11', orange[300], 4),
  fillPath('M0-20c2-12 14-14 21-11-3 10-13 14-21 11z', green[500]),
  fillCircle(0, -20, 2.5, green[700]),
];
const FISH = [
  fillPath(
    'M-16 0l-13-10v20zM-20 0c10-17 32-15 40 0-8 15-30 17-40 0z',
    orange[500],
  ),
  strokePath('M-6-9q-3 9 0 18M5-10q-3 10 0 20', WHITE, 3.5),
  fillCircle(13, -2, 1.8, INK),
];
const MUSIC_NOTE = [
  strokePath('M5 0v-24l20-5v24', yellow[500], 3),
  fillCircle(0, 0, 6, yellow[500]),
  fillCircle(20, -5, 6, yellow[500]),
];
const TREE = [
  strokePath('M0 0v-22', lime[700], 4),
  fillCircle(0, -34, 18, green[500]),
];

/** SVG content for `insertIllustration`. */
export const REWARD_ILLUSTRATIONS = {
  rice: drawScene(yellow[100], [
    fillCircle(338, 44, 22, orange[300]),
    repeatShapes(CLOUD, [40, 42], [270, 58, 0.7]),
    fillPath('M0 120c60-44 120-30 190-6 70-36 140-30 210 0v86H0z', lime[300]),
    fillPath('M0 154c120-20 280-20 400 0v46H0z', lime[500]),
    repeatShapes(RICE_EAR, [38, 190], [78, 184, 1.15], [338, 188, 1.05]),
    fillPath('M158 58h84c10 40 14 80 8 120H150c-6-40-2-80 8-120z', orange[300]),
    fillPath('M158 58l-6-24q48 8 96 0l-6 24z', yellow[500]),
    strokePath(
      'M156 58h88M200 58c-26-20-26 12 0 0 26-20 26 12 0 0l-9 16m9-16 9 16',
      red[700],
      3.5,
    ),
    fillCircle(200, 122, 34, WHITE),
    strokePath(
      'M200 101v43M180 121h40M186 106l6 8M214 106l-6 8M199 122l-17 17M201 122l17 17',
      INK,
      4.5,
    ),
    strokePath('M288 140l19 30h-38z', WHITE, 22),
    fillPath('M278 159h20v20h-20z', green[900]),
  ]),
  hotSpring: drawScene(orange[100], [
    fillCircle(80, 52, 24, red[300]),
    fillPath('M150 130l104-98h32l114 98z', violet[300]),
    fillPath('M254 32h32l32 28-20-4-12 10-16-10-16 9-10-8-20 3z', WHITE),
    fillPath('M0 104c70-16 130 14 200 12s130-18 200-8v92H0z', green[300]),
    repeatShapes(TREE, [30, 124], [368, 126, 1.1]),
    `<ellipse cx="200" cy="162" rx="158" ry="40" fill="${sky[300]}"/>`,
    strokePath('M110 160q12 6 24 0t24 0M190 176q12 6 24 0t24 0', WHITE, 3),
    repeatShapes(
      [fillPath('M-24 10c-4-22 14-28 28-24s24 12 20 24z', violet[700])],
      [48, 160, 0.8],
      [62, 186, 1.1],
      [114, 196, 0.9],
      [290, 196],
      [340, 184, 1.2],
      [354, 156, 0.7],
    ),
    repeatShapes(
      [strokePath('M0 0c-18-20 18-34 0-58', WHITE, 9)],
      [140, 138, 0.85],
      [174, 140, 1.1],
      [208, 138, 0.85],
    ),
    fillPath('M246 142h48l-5 24h-38z', yellow[500]),
    strokePath('M250 156h40', orange[700], 2.5),
    strokePath('M258 138h24', WHITE, 9),
  ]),
  walkingShoes: drawScene(sky[100], [
    repeatShapes(CLOUD, [36, 44], [306, 38, 1.1]),
    fillPath('M0 136c110-30 260-24 400 4v60H0z', lime[300]),
    fillPath('M0 172c140-20 260-20 400-4v32H0z', yellow[300]),
    repeatShapes(TREE, [34, 136, 0.8], [352, 138], [380, 142, 0.65]),
    repeatShapes(
      [
        fillPath(
          'M-88 30c-6-30-2-56 6-74 14 16 40 16 54-8l14-4c18 34 48 46 82 54 20 6 28 18 26 32z',
          violet[500],
        ),
        fillPath(
          'M56-5c28 5 40 17 38 35H44c-2-14 2-26 12-35zM-90-6c20 2 32 16 32 36h-30z',
          violet[700],
        ),
        strokePath('M-22-32l14-9M-9-19l14-10M7-8l13-11', WHITE, 5),
        strokePath('M-10-44c4-28 34-18 0 0 36-6 30 14 0 0', WHITE, 3),
        fillCircle(-38, 4, 10, lime[500]),
        strokePath('M-82 44H84', INK, 10),
        strokePath('M-84 35H88', WHITE, 17),
      ],
      [204, 108, 1, -7],
    ),
    strokePath('M68 96h28M58 114h36M74 132h24', sky[500], 5),
    repeatShapes(SPARKLE, [272, 62, 1.3], [298, 82, 0.8]),
  ]),
  mandarins: drawScene(lime[100], [
    fillCircle(200, 104, 90, lime[300]),
    fillPath('M0 164h400v36H0z', green[300]),
    repeatShapes(
      MANDARIN,
      [178, 72, 1, -18],
      [226, 74, 1, 14],
      [152, 108, 1, -24],
      [201, 110],
      [250, 108, 1, 18],
      [72, 160, 0.95, -12],
      [328, 162, 0.85, 16],
      [362, 172, 0.6],
    ),
    fillPath('M118 118h164l-10 64H128z', yellow[500]),
    strokePath('M123 139h154M126 161h148', orange[300], 3),
    strokePath('M116 118h168', orange[700], 7),
    fillCircle(200, 151, 20, WHITE),
    repeatShapes(MANDARIN, [200, 153, 0.45]),
    repeatShapes(SPARKLE, [70, 60, 1.4], [326, 52, 1.1], [350, 92, 0.7]),
  ]),
  aquarium: drawScene(sky[500], [
    fillPath(
      'M70 0h50L70 200H0zM190 0h34l-14 200h-70zM300 0h30l50 200h-70z',
      sky[300],
    ),
    fillPath('M0 180c90-20 160 10 240-2s120-8 160 2v20H0z', yellow[300]),
    repeatShapes(
      [
        strokePath(
          'M0 0c-14-22 14-34 0-62M16 0c12-16-6-26 6-42',
          green[700],
          7,
        ),
      ],
      [28, 190],
      [350, 192, 1.15],
    ),
    fillPath(
      'M290 100c0-62-112-60-146-12-8 10-20 6-24-6 12-8 14-20 12-28-10 2-18 8-20 14-8-6-18-6-26-4 2 12 10 20 20 22 4 40 44 60 104 60 50 0 80-16 80-46z',
      violet[700],
    ),
    fillPath(
      'M288 112c-8 24-38 34-78 34-24 0-44-3-60-10 50 0 90-26 138-24z',
      violet[100],
    ),
    fillPath('M206 120c2 18-8 32-24 36-4-14 0-28 8-36z', violet[500]),
    fillCircle(252, 96, 6, WHITE),
    fillCircle(254, 96, 3, INK),
    repeatShapes(
      FISH,
      [66, 112, 0.8, -8],
      [340, 62, 0.9, -10],
      [300, 160, 0.7],
      [104, 156, 0.6],
    ),
    repeatShapes(
      [`<circle r="6" fill="none" stroke="${WHITE}" stroke-width="2"/>`],
      [286, 50],
      [298, 30, 0.7],
      [282, 16, 0.5],
      [50, 60, 0.8],
      [60, 38, 0.5],
    ),
  ]),
  concert: drawScene(violet[900], [
    fillPath('M176 0h48l96 170H80z', violet[700]),
    fillPath('M0 164h400v36H0z', orange[700]),
    `<ellipse cx="200" cy="174" rx="122" ry="16" fill="${yellow[300]}"/>`,
    fillPath(
      'M0 0h84C80 60 56 100 26 118l16 82H0zM400 0h-84c4 60 28 100 58 118l-16 82h42z',
      red[700],
    ),
    strokePath('M52 0c0 44-14 84-34 112M348 0c0 44 14 84 34 112', red[500], 4),
    strokePath('M0 120h27M373 120h27', yellow[500], 6),
    repeatShapes(
      [
        fillPath(
          'M0-34c26 0 32 20 20 32-6 8-2 14 4 18C40 36 28 58 0 58s-40-22-24-42c6-4 10-10 4-18-12-12-6-32 20-32z',
          orange[500],
        ),
        strokePath('M0 8v-78M0 38v12', INK, 8),
        strokePath(
          'M-13 12q-5 8 0 18M13 12q5 8 0 18M-9-66h18M-9-73h18M0 58v10',
          INK,
          2.5,
        ),
        strokePath('M-1.5-64V38M1.5-64V38M-6 24H6', yellow[100], 0.9),
        fillCircle(0, -80, 6, orange[500]),
      ],
      [196, 108, 1, 10],
    ),
    strokePath('M140 140l122-30', yellow[100], 2.5),
    repeatShapes(MUSIC_NOTE, [104, 84, 1, -12], [268, 68, 0.9, 10]),
    repeatShapes(SPARKLE, [140, 34, 0.7], [310, 112], [82, 130, 0.7]),
  ]),
  teaAndSweets: drawScene(red[100], [
    fillCircle(200, 96, 84, WHITE),
    fillPath('M0 150h400v50H0z', lime[300]),
    strokePath('M78 172h244', red[700], 12),
    fillPath('M100 96h84c2 44-6 70-26 70h-32c-20 0-28-26-26-70z', sky[700]),
    `<ellipse cx="142" cy="96" rx="40" ry="10" fill="${lime[500]}" stroke="${sky[900]}" stroke-width="4"/>`,
    strokePath('M114 134q7-10 14 0t14 0 14 0 14 0', sky[100], 3),
    repeatShapes(
      [strokePath('M0 0c-10-12 10-20 0-34', red[300], 5)],
      [130, 74],
      [154, 72],
    ),
    strokePath('M206 162h104', INK, 8),
    repeatShapes(
      [
        strokePath('M-56 0H40', orange[700], 3),
        fillCircle(-24, 0, 15, green[300]),
        fillCircle(3, 0, 15, yellow[300]),
        fillCircle(30, 0, 15, red[300]),
      ],
      [262, 143],
      [258, 112, 1, -14],
    ),
    repeatShapes(
      [
        ...[0, 72, 144, 216, 288].map(angle =>
          repeatShapes([fillCircle(0, -9, 7, red[300])], [0, 0, 1, angle]),
        ),
        fillCircle(0, 0, 4, yellow[500]),
      ],
      [46, 48, 1.3],
      [78, 88, 0.7],
      [340, 44, 1.1],
      [364, 96, 0.8],
    ),
  ]),
};
