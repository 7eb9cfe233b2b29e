import {HUE_RAMPS} from '@michikusa/core/brand/palette';

const {green, lime, orange, red, sky, violet, yellow} = HUE_RAMPS;
const RAMPS = [red, sky, yellow, green, violet, orange];

type Ramp = (typeof RAMPS)[number];

/** Draws `count` items in a row around the centre of the canvas, each in the next hue. */
function drawRow(
  count: number,
  spacing: number,
  y: number,
  drawItem: (ramp: Ramp, index: number) => string,
): string {
  return Array.from({length: count}, (_value, index) => {
    const x = 200 + (index - (count - 1) / 2) * spacing;
    return `<g transform="translate(${x} ${y})">${drawItem(RAMPS[index % RAMPS.length], index)}</g>`;
  }).join('');
}

function drawBookSpine(ramp: Ramp, index: number): string {
  const height = 48 + ((index * 7) % 16);
  return `
    <rect x="-8" y="${-height}" width="16" height="${height}" rx="2" fill="${ramp[500]}"/>
    <path d="M-4 ${10 - height}H4M-4-9H4" stroke="white" stroke-width="3" stroke-linecap="round"/>`;
}

function drawBookCover(ramp: Ramp): string {
  return `
    <rect x="-24" y="-62" width="48" height="62" rx="4" fill="${ramp[500]}"/>
    <circle cy="-38" r="13" fill="${ramp[100]}"/>
    <path d="M-12-14H12" stroke="white" stroke-width="4" stroke-linecap="round"/>`;
}

function drawTulip(ramp: Ramp, index: number): string {
  const color = ramp === green ? red[300] : ramp[500];
  const top = -48 - (index % 2) * 14;
  return `
    <path d="M0 0V${top}" stroke="${green[700]}" stroke-width="3"/>
    <path d="M0 0Q-16-10-14-32Q-2-20 0 0Q2-20 14-30Q16-10 0 0" fill="${green[500]}"/>
    <path transform="translate(0 ${top})" d="M-11-22l6 6 5-8 5 8 6-6v12a11 11 0 0 1-22 0z" fill="${color}"/>`;
}

function drawWateringCan(ramp: Ramp): string {
  return `
    <path d="M18-36a14 14 0 0 1 0 28M-18-14l-18-22" fill="none" stroke="${ramp[700]}" stroke-width="6" stroke-linecap="round"/>
    <rect x="-20" y="-46" width="40" height="46" rx="7" fill="${ramp[500]}"/>
    <circle cy="-23" r="8" fill="${ramp[100]}"/><circle cx="-37" cy="-38" r="7" fill="${ramp[500]}"/>`;
}

function drawBall(ramp: Ramp, index: number): string {
  return `
    <ellipse cy="28" rx="24" ry="5" fill="${orange[700]}" opacity=".2"/>
    <g transform="translate(0 ${index === 1 ? -44 : 0}) rotate(${index * 40})">
      <circle r="27" fill="${ramp[500]}"/>
      <path d="M-19-19Q-2 0-19 19M19-19Q2 0 19 19M-27 0H27" fill="none" stroke="white" stroke-width="3"/>
    </g>`;
}

const SCHOOLYARD = `
  <rect width="400" height="200" fill="${sky[100]}"/>
  <circle cx="322" cy="36" r="17" fill="${yellow[500]}"/>
  <rect x="110" y="38" width="180" height="72" fill="white"/>
  <rect x="104" y="30" width="192" height="10" rx="4" fill="${violet[500]}"/>
  ${drawRow(6, 28, 50, () => `<path d="M-9 0h18v16h-18zM-9 28h18v16h-18z" fill="${sky[300]}"/>`)}
  <circle cx="68" cy="92" r="30" fill="${green[300]}"/><circle cx="334" cy="98" r="24" fill="${green[300]}"/>
  <rect y="108" width="400" height="92" fill="${yellow[100]}"/>`;

export const REPORT_ILLUSTRATIONS = {
  bookshelf: `
    <rect width="400" height="200" fill="${lime[100]}"/>
    <rect x="66" y="16" width="268" height="176" rx="8" fill="${orange[700]}"/>
    <path d="M74 24H326V100H74zM74 108H326V184H74z" fill="${orange[100]}"/>
    ${drawRow(4, 60, 100, drawBookCover)}${drawRow(13, 18.5, 184, drawBookSpine)}`,
  openBook: `
    <rect width="400" height="200" fill="${violet[100]}"/>
    <rect x="84" y="40" width="232" height="134" rx="8" fill="${violet[500]}"/>
    <path d="M200 40Q150 22 94 34V162Q150 150 200 168Q250 150 306 162V34Q250 22 200 40" fill="white"/>
    <path d="M200 42V166M220 64H286M220 86H286M220 108H286M220 130H260" stroke="${violet[300]}" stroke-width="4" stroke-linecap="round"/>
    <circle cx="166" cy="66" r="13" fill="${yellow[500]}"/>
    <path d="M108 136l26-52 18 30 12-16 22 38z" fill="${green[500]}"/>`,
  flowerBed: `${SCHOOLYARD}${drawRow(9, 32, 172, drawTulip)}
    <rect x="46" y="168" width="308" height="24" rx="6" fill="${orange[700]}"/>`,
  wateringCans: `${SCHOOLYARD}${drawRow(3, 92, 178, drawWateringCan)}`,
  balls: `${SCHOOLYARD}${drawRow(4, 68, 152, drawBall)}`,
};
