import type {ServerContext} from '../../server/src/context';
import {WARDS} from './geography';

// Each neighbourhood with its reading.
const NEIGHBORHOODS = Object.entries({
  本町: 'ほんまち',
  汐見: 'しおみ',
  柳瀬: 'やなせ',
  城山: 'しろやま',
  若草: 'わかくさ',
  朝日野: 'あさひの',
  大手: 'おおて',
  白浜: 'しらはま',
  蛍沢: 'ほたるざわ',
  松風: 'まつかぜ',
  桜台: 'さくらだい',
  日の出: 'ひので',
  栄: 'さかえ',
  千鳥: 'ちどり',
  清水: 'しみず',
  杉の森: 'すぎのもり',
  菜の花: 'なのはな',
  稲穂: 'いなほ',
  錦: 'にしき',
  岬: 'みさき',
  鮎川: 'あゆかわ',
  紅葉丘: 'もみじがおか',
  藤見: 'ふじみ',
  光が丘: 'ひかりがおか',
  泉: 'いずみ',
  青海: 'おうみ',
  水無瀬: 'みなせ',
  高嶺: 'たかね',
  緑園: 'りょくえん',
});
const DIRECTIONS = [
  ['', ''],
  ['東', 'ひがし'],
  ['西', 'にし'],
  ['南', 'みなみ'],
];
const SPECIAL_SCHOOL_COUNT = 4;

function getWardName(neighborhoodIndex: number): string {
  return WARDS[neighborhoodIndex % WARDS.length].name;
}

/** Returns the ids of the schools. */
export async function loadSchools({db}: ServerContext): Promise<string[]> {
  const elementarySchools = NEIGHBORHOODS.flatMap(([name, kana], index) =>
    DIRECTIONS.map(([direction, directionKana]) => ({
      name: `${name}${direction}小学校`,
      nameKana: `${kana}${directionKana}しょうがっこう`,
      type: 'elementary' as const,
      ward: getWardName(index),
    })),
  );
  const specialSchools = NEIGHBORHOODS.slice(0, SPECIAL_SCHOOL_COUNT).map(
    ([name, kana], index) => ({
      name: `${name}特別支援学校`,
      nameKana: `${kana}とくべつしえんがっこう`,
      type: 'special' as const,
      ward: getWardName(index),
    }),
  );
  const schools = await db
    .insertInto('schools')
    .values([...elementarySchools, ...specialSchools])
    .returning('id')
    .execute();
  return schools.map(school => school.id);
}
