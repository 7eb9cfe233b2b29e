import type {Hue} from '@michikusa/core/brand/palette';

interface Motif {
  hue: Hue;
  /** SVG paths within 28 units of the origin. */
  fillPath?: string;
  strokePath?: string;
  /** How many times the paths repeat round the origin. */
  repeatCount?: number;
}

const CHERRY_BLOSSOM: Motif = {
  hue: 'red',
  fillPath: 'M0 -4C-10 -10 -11 -20 -4 -26L0 -21L4 -26C11 -20 10 -10 0 -4Z',
  repeatCount: 5,
};
const SAILING_BOAT: Motif = {
  hue: 'sky',
  fillPath: 'M2 -26C12 -18 18 -8 19 3H2ZM-2 -18V3H-17ZM-22 7H22L15 15H-15Z',
  strokePath: 'M-16 22q4 -4 8 0t8 0t8 0t8 0',
};
const MOUNTAIN: Motif = {
  hue: 'violet',
  fillPath: 'M-27 15L-14 -5L-8 1L-3 -5L2 2L7 -5L11 -1L14 -5L27 15Z',
  strokePath: 'M-13 -5L-6 -17H6L13 -5M-12 21H12',
};
const SUN: Motif = {
  hue: 'orange',
  fillPath: 'M-13 0a13 13 0 1 0 26 0a13 13 0 1 0 -26 0',
  strokePath: 'M0 -19V-26',
  repeatCount: 12,
};
const PINE: Motif = {
  hue: 'green',
  fillPath:
    'M-13 -13a13 12 0 0 1 26 0ZM-26 4a12 11 0 0 1 24 0ZM3 1a12 11 0 0 1 24 0Z',
  strokePath: 'M0 -13C3 0 -3 10 1 23M0 13L-12 4M0 9L14 1M-10 23H12',
};
const BIRD: Motif = {
  hue: 'sky',
  fillPath:
    'M-26 -4L-18 -8C-14 -17 -4 -14 -2 -7C2 -17 8 -22 16 -22C16 -12 13 -5 9 0L26 2L18 7L24 14C8 16 -14 20 -19 -1Z',
};
const GINKGO: Motif = {
  hue: 'yellow',
  fillPath:
    'M0 12C-4 3 -16 2 -26 -6C-22 -18 -12 -24 -3 -23L0 -11L3 -23C12 -24 22 -18 26 -6C16 2 4 3 0 12Z',
  strokePath: 'M0 8Q0 20 5 25',
};
const SHRINE_GATE: Motif = {
  hue: 'red',
  fillPath:
    'M-24 -20Q0 -14 24 -20L21 -12H-21ZM-19 -6H19V-2H-19ZM-14 -13H-9L-10 21H-16ZM9 -13H14L16 21H10ZM-2 -13H2V-5H-2Z',
};
const MOTIFS = [
  CHERRY_BLOSSOM,
  SAILING_BOAT,
  MOUNTAIN,
  SUN,
  PINE,
  BIRD,
  GINKGO,
  SHRINE_GATE,
];

/** A ring of `count` arcs. The smaller `arcRadius` is, the more they bulge. */
function buildFramePath(
  count: number,
  cornerRadius: number,
  arcRadius: number,
): string {
  const corners = Array.from({length: count + 1}, (_value, index) => {
    const angle = ((index + 0.5) / count) * 2 * Math.PI;
    return `${(cornerRadius * Math.sin(angle)).toFixed(2)} ${(-cornerRadius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${corners.join(`A${arcRadius} ${arcRadius} 0 0 1 `)}Z`;
}

const ROUND_FRAME = buildFramePath(4, 45, 45);
const SCALLOPED_FRAME = buildFramePath(14, 42, 12);
const OCTAGONAL_FRAME = buildFramePath(8, 47, 500);
const FRAME_PATHS = [ROUND_FRAME, SCALLOPED_FRAME, OCTAGONAL_FRAME];

const TILT_ANGLES = [-8, 6, -3, 9, -6];

/** The three lists have coprime lengths, so a design recurs only after 120 spots. */
export function getStampDesign(spotIndex: number) {
  return {
    ...(MOTIFS[spotIndex % MOTIFS.length] ?? CHERRY_BLOSSOM),
    framePath: FRAME_PATHS[spotIndex % FRAME_PATHS.length],
    tiltAngle: TILT_ANGLES[spotIndex % TILT_ANGLES.length],
  };
}
