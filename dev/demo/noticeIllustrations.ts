import {HUE_RAMPS} from '@michikusa/core/brand/palette';

const {green, lime, orange, sky, violet, yellow} = HUE_RAMPS;

function drawTree(x: number, y: number, radius: number): string {
  return `
    <rect x="${x - 4}" y="${y}" width="8" height="${radius + 26}" rx="3" fill="${orange[700]}"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="${green[500]}"/>
    <circle cx="${x - radius / 3}" cy="${y - radius / 3}" r="${radius / 2.4}" fill="${green[300]}"/>`;
}

export const BENCH_ILLUSTRATION = `
  <rect width="400" height="200" fill="${sky[100]}"/>
  <circle cx="262" cy="50" r="20" fill="${yellow[500]}"/>
  <path d="M0 104Q90 66 190 98T400 88V200H0Z" fill="${lime[300]}"/>
  <path d="M0 118Q120 102 220 116T400 110V140H0Z" fill="${sky[300]}"/>
  <path d="M0 138Q200 126 400 136V200H0Z" fill="${lime[500]}"/>
  <path d="M0 172Q200 158 400 170V200H0Z" fill="${yellow[100]}"/>
  ${drawTree(84, 84, 42)}${drawTree(336, 100, 26)}
  <path d="M160 108V160M240 108V160" stroke="${orange[900]}" stroke-width="6" stroke-linecap="round"/>
  <path d="M150 112H250M150 125H250M144 141H256" stroke="${orange[500]}" stroke-width="9" stroke-linecap="round"/>`;

export const HELP_DESK_ILLUSTRATION = `
  <rect width="400" height="200" fill="${violet[100]}"/>
  <circle cx="200" cy="104" r="92" fill="${violet[300]}" opacity=".5"/>
  <rect x="160" y="30" width="80" height="142" rx="14" fill="${violet[900]}"/>
  <rect x="166" y="38" width="68" height="126" rx="9" fill="white"/>
  <circle cx="200" cy="84" r="22" fill="none" stroke="${lime[100]}" stroke-width="8"/>
  <path d="M200 62a22 22 0 1 1-22 22" fill="none" stroke="${lime[500]}" stroke-width="8" stroke-linecap="round"/>
  <path d="M180 128H220M180 144H206" stroke="${violet[300]}" stroke-width="7" stroke-linecap="round"/>
  <path d="M64 50h56a14 14 0 0 1 14 14v24l12 18H64a14 14 0 0 1-14-14V64a14 14 0 0 1 14-14Z" fill="${yellow[500]}"/>
  <path d="M74 78h.1M92 78h.1M110 78h.1" stroke="${yellow[900]}" stroke-width="9" stroke-linecap="round"/>
  <path d="M336 92h-56a14 14 0 0 0-14 14v24l-12 18h82a14 14 0 0 0 14-14v-28a14 14 0 0 0-14-14Z" fill="${green[500]}"/>
  <path d="M292 120l11 11 21-23" fill="none" stroke="white" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>`;

const BOOK_SPINES = [violet, green, orange, sky, lime, violet, yellow, green]
  .map((ramp, index) => {
    const x = 62 + index * 27;
    const y = 48 + ((index * 7) % 4) * 9;
    return `
      <rect x="${x}" y="${y}" width="24" height="${152 - y}" rx="4" fill="${ramp[500]}"/>
      <path d="M${x + 6} ${y + 14}h12M${x + 6} 138h12" stroke="white" stroke-width="4" stroke-linecap="round"/>`;
  })
  .join('');

export const BOOKS_ILLUSTRATION = `
  <rect width="400" height="200" fill="${yellow[100]}"/>
  ${BOOK_SPINES}${drawTree(318, 88, 24)}
  <path d="M299 124h38l-6 28h-26Z" fill="${orange[300]}"/>
  <rect x="40" y="152" width="320" height="12" rx="6" fill="${orange[700]}"/>`;
