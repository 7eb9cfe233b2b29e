import type {Offset} from './geography';

// Nagihara's base map, in metres from the city's centre.

/** Reads offsets written as `east,north east,north`. */
export function parseOffsets(text: string): Offset[] {
  return text.split(' ').map(pair => {
    const [eastM, northM] = pair.split(',').map(Number);
    return [eastM, northM];
  });
}

function buildBlob(
  [eastM, northM]: Offset,
  widthM: number,
  heightM: number,
): Offset[] {
  return Array.from({length: 48}, (_value, index) => {
    const angle = (index / 48) * 2 * Math.PI;
    const scale =
      0.5 + 0.03 * Math.sin(3 * angle + 1) + 0.015 * Math.cos(5 * angle);
    return [
      eastM + widthM * scale * Math.cos(angle),
      northM + heightM * scale * Math.sin(angle),
    ];
  });
}

const BLOCK_SIZE_M = 150;
const CITY_RADIUS_M = 4500;

export const STREETS = Array.from(
  {length: (2 * CITY_RADIUS_M) / BLOCK_SIZE_M + 1},
  (_value, index) => index * BLOCK_SIZE_M - CITY_RADIUS_M,
).flatMap((offsetM, index): Offset[][] => {
  // Streets thin out toward the edge of the city.
  const reachM = [CITY_RADIUS_M, 1200, 2400, 1800][(index + 2) % 4];
  if (Math.abs(offsetM) > reachM) {
    return [];
  }
  return [
    [
      [offsetM, -reachM],
      [offsetM, reachM],
    ],
    [
      [-reachM, offsetM],
      [reachM, offsetM],
    ],
  ];
});

export const MAIN_ROADS = [
  '-4500,-300 -2400,0 2400,0 4500,300',
  '-900,600 1800,600 2700,600 4500,1200',
  '-4500,-900 -2400,-1200 1200,-1200 2400,-1050 4500,-1200',
  '0,-1350 0,1200 -450,1650 -450,4500',
  '600,-1200 600,1200',
  '-900,-1200 -900,1200 600,1200',
  '1800,-1125 1800,2400 2400,4500',
].map(parseOffsets);

export const RAILWAYS = [
  parseOffsets('-4500,-650 -2000,-520 2000,-520 4500,-300'),
];

const SEA = parseOffsets(
  '-30000,-1400 -4500,-1300 -3000,-1550 -1900,-1450 -1400,-1500 -1200,-1700 -1080,-1930 -950,-1900 -850,-1600 -700,-1440 -150,-1440 -150,-1560 -90,-1560 -90,-1440 300,-1440 700,-1520 1200,-1480 1700,-1400 2600,-1500 4500,-1700 30000,-1500 30000,-30000 -30000,-30000',
);

const RIVER_HALF_WIDTH_M = 55;
const RIVER_CENTER_LINE = parseOffsets(
  '700,4500 900,2800 1080,2000 1180,1400 1200,900 1170,600 1160,300 1200,0 1290,-400 1400,-900 1470,-1600',
);

export const WATERS = [
  SEA,
  [
    ...RIVER_CENTER_LINE.map(([eastM, northM]): Offset => [
      eastM - RIVER_HALF_WIDTH_M,
      northM,
    ]),
    ...RIVER_CENTER_LINE.map(([eastM, northM]): Offset => [
      eastM + RIVER_HALF_WIDTH_M,
      northM,
    ]).reverse(),
  ],
  buildBlob([300, 1750], 420, 260),
];

export const PARKS = [
  buildBlob([-1550, 950], 1150, 1100),
  buildBlob([300, 1750], 1050, 820),
  parseOffsets('310,310 590,310 590,590 310,590'),
  parseOffsets('310,-1215 1190,-1215 1190,-1440 700,-1470 310,-1400'),
  parseOffsets('-590,160 -310,160 -310,290 -590,290'),
  parseOffsets('1060,15 1340,15 1340,585 1060,585'),
];

export const FIELDS = [parseOffsets('1830,30 3000,110 3000,1500 1830,1500')];

export const CONTOURS = [850, 560, 280].map(sizeM =>
  buildBlob([-1550, 1000], sizeM, sizeM * 0.9),
);

export const PLACE_LABELS: [name: string, offset: Offset][] = [
  ['凪原駅', [330, -640]],
  ['城山', [-1550, 1330]],
  ['若草公園', [300, 2060]],
  ['凪川', [1420, 1100]],
  ['凪原港', [-400, -1640]],
  ['朝日田園', [2500, 1280]],
];
