// SVG fragments for a 400 by 200 canvas. Objects stand on their origin, to be placed with `placePart`.

export function placePart(
  part: string,
  ...positions: [x: number, y: number, scale?: number][]
): string {
  return positions
    .map(
      ([x, y, scale = 1]) =>
        `<g transform="translate(${x} ${y}) scale(${scale})">${part}</g>`,
    )
    .join('');
}

export function drawShape(fill: string, path: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(stroke: string, width: number, path: string): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawDisc(
  fill: string,
  x: number,
  y: number,
  radius: number,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawSky(topColor: string, bottomColor: string): string {
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset=".75" stop-color="${bottomColor}"/></linearGradient><rect width="400" height="200" fill="url(#sky)"/>`;
}

export function drawHills(fill: string, y: number, amplitude: number): string {
  return drawShape(
    fill,
    `M0 ${y}Q70 ${y - amplitude} 150 ${y}T290 ${y}T440 ${y}V200H0Z`,
  );
}

export function drawWater(fill: string, y: number): string {
  const ripples = [30, 150, 250, 90, 330, 200].map(
    (x, index) => `M${x} ${y + 10 + index * 9}h${22 + index * 4}`,
  );
  return (
    drawShape(fill, `M0 ${y}H400V200H0Z`) +
    drawLine('#ffffff70', 2, ripples.join(''))
  );
}

function drawTree(leafColor: string, shadeColor: string): string {
  return [
    drawDisc(shadeColor, -13, -30, 14),
    drawDisc(shadeColor, 14, -31, 14),
    drawDisc(leafColor, 0, -42, 18),
    drawDisc(leafColor, -7, -30, 11),
    drawLine('#7d5a44', 3.5, 'M0 0V-28M0 -16L8 -25'),
  ].join('');
}

export function drawHouse(wallColor: string, roofColor: string): string {
  return [
    drawShape(wallColor, 'M-24 0V-44H24V0Z'),
    drawShape(
      roofColor,
      'M-30 -42L-20 -58H20L30 -42ZM-28 -18L-24 -26H24L28 -18Z',
    ),
    drawShape('#6f5646', 'M-17 -38h12v8h-12ZM5 -38h12v8H5ZM-8 -15H8V0H-8Z'),
  ].join('');
}

export function drawTent(color: string): string {
  return [
    drawShape('#fffaf0', 'M-26 0V-30H26V0Z'),
    drawShape(
      color,
      'M-32 -28L0 -54L32 -28q-8 9 -16 0q-8 9 -16 0q-8 9 -16 0q-8 9 -16 0ZM-26 -10H26V0H-26Z',
    ),
  ].join('');
}

function drawWalker(coatColor: string): string {
  return [
    drawLine('#3c4250', 4, 'M0 -14L-6 0M0 -14L6 -7L7 0'),
    drawLine(coatColor, 9, 'M0 -16L1 -26'),
    drawLine(coatColor, 3, 'M1 -26L9 -19'),
    drawDisc('#f6cfa8', 2, -36, 5),
    drawShape('#fffaf0', 'M-4 -37a6 6 0 0 1 12 0h3v1.5H-4Z'),
  ].join('');
}

const CLOUD = drawLine('#ffffffc0', 12, 'M-22 0H24M-8 -8H8');
const CLOUDS = placePart(CLOUD, [70, 48], [215, 36, 0.7], [350, 66, 0.8]);
const STARS = Array.from({length: 40}, (_value, index) =>
  drawDisc(
    '#fff6d8',
    (index * 97) % 400,
    (index * index * 13) % 120,
    0.7 + (index % 3) * 0.4,
  ),
).join('');

export const DAY_SKY = drawSky('#a8ddfa', '#f1fafd') + CLOUDS;
export const EVENING_SKY = drawSky('#f7ad9a', '#ffecc2') + CLOUDS;
export const NIGHT_SKY = drawSky('#23264f', '#6462b4') + STARS;

export const GREEN_TREE = drawTree('#69c283', '#48a56b');
export const CHERRY_TREE = drawTree('#ffd0dd', '#f7aec4');
export const GOLDEN_TREE = drawTree('#fed376', '#f4ac4e');
export const WALKERS =
  drawWalker('#7676ee') + placePart(drawWalker('#ff9134'), [24, 1, 0.92]);
export const CEDAR =
  drawLine('#6f5646', 4, 'M0 0V-12') +
  drawShape('#2f8060', 'M0 -62L14 -36H8L20 -10H-20L-8 -36H-14Z');
export const BOAT =
  drawShape('#fff', 'M1 -38Q18 -24 20 -8H1ZM-2 -28V-8H-16Z') +
  drawShape('#e9604f', 'M-22 -5H24L16 4H-15Z');
export const BIRDS = placePart(
  drawLine('#55607a', 1.5, 'M-8 -2Q-3 -6 0 0Q3 -6 8 -2'),
  [0, 0],
  [22, -10, 0.8],
  [36, 4, 0.7],
);
export const SHRINE_GATE =
  drawLine('#e2503f', 6, 'M-20 0L-18 -50M20 0L18 -50M-26 -38H26') +
  drawLine('#3c4250', 6, 'M-32 -55Q0 -48 32 -55');
export const MOUNTAIN =
  drawShape('#8291cf', 'M-130 0Q-50 -40 -18 -92H18Q50 -40 130 0Z') +
  drawShape(
    '#fff',
    'M-18 -92H18L37 -65L22 -70L12 -58L0 -70L-13 -58L-22 -70L-37 -65Z',
  );
export const BRIDGE =
  drawLine('#d9503f', 8, 'M-80 0Q0 -46 80 0') +
  drawLine(
    '#d9503f',
    3,
    'M-80 -16Q0 -62 80 -16M-80 0V-20M-48 -15V-33M-16 -22V-41M16 -22V-41M48 -15V-33M80 0V-20M-36 -16V10M36 -16V10',
  );
export const LIGHTHOUSE = [
  drawShape('#fff', 'M-14 0L-9 -66H9L14 0Z'),
  drawShape('#fed376', 'M-7 -80H7V-66H-7Z'),
  drawShape(
    '#e9604f',
    'M-13 -14L-12 -27H12L13 -14ZM-11 -40L-10 -52H10L11 -40ZM-13 -69H13V-64H-13ZM-11 -79L0 -91L11 -79Z',
  ),
].join('');
export const LANTERN =
  drawLine('#2b2c4d', 3, 'M0 0V-26') +
  drawDisc('#fed37640', 0, -34, 17) +
  drawLine('#ffdf8e', 13, 'M0 -37V-31');

const CASTLE_STOREY =
  drawShape('#fffaf0', 'M-32 0V-20H32V0Z') +
  drawShape(
    '#4c5a72',
    'M-46 -19Q-32 -20 -26 -31H26Q32 -20 46 -19L40 -14H-40ZM-20 -10h7v6h-7ZM-3 -10h7v6h-7ZM14 -10h7v6h-7Z',
  );
export const CASTLE =
  drawShape('#aaa79f', 'M-46 0Q-38 -8 -36 -20H36Q38 -8 46 0Z') +
  placePart(CASTLE_STOREY, [0, -20], [0, -50, 0.76], [0, -73, 0.54]);
