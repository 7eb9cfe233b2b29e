export const FAKE_WALKER_ID = '00000000-0000-4000-8000-000000000001';
/** The id of any record with a fixed reply. */
export const FAKE_RECORD_ID = '00000000-0000-4000-8000-000000000401';
export const FAKE_IMAGE_URL = `/v1/images/${FAKE_RECORD_ID}`;
export const FAKE_TOKEN = 'fake-token';
export const FAKE_SIGN_IN_CODE = '246810';

export const FAKE_AREAS = [
  {id: '00000000-0000-4000-8000-000000000101', name: '北区', nameEn: 'Kita'},
  {id: '00000000-0000-4000-8000-000000000102', name: '南区', nameEn: 'Minami'},
];

export const FAKE_PROFILE = {
  nickname: 'さんぽ',
  birthYear: 1955,
  gender: null,
  area: FAKE_AREAS[0].id,
  heightCm: 170,
  affiliation: 'resident',
  termsVersion: 1,
  dailyGoal: 8000,
  isNameHidden: false,
};

export const FAKE_SCHOOLS = [
  {
    id: '00000000-0000-4000-8000-000000000201',
    name: '桜台小学校',
    nameKana: 'さくらだいしょうがっこう',
    type: 'elementary',
    ward: '北区',
  },
  {
    id: '00000000-0000-4000-8000-000000000202',
    name: '緑ヶ丘小学校',
    nameKana: 'みどりがおかしょうがっこう',
    type: 'elementary',
    ward: '南区',
  },
  {
    id: '00000000-0000-4000-8000-000000000203',
    name: '若葉特別支援学校',
    nameKana: 'わかばとくべつしえんがっこう',
    type: 'special',
    ward: '南区',
  },
];

export const FAKE_DRAW_SEED = 'fake-seed';

export const FAKE_REWARD = {
  id: '00000000-0000-4000-8000-000000000301',
  title: '新米5kg',
  description: '市内で収穫したお米です。',
  imageUrl: null,
  drawAt: '2026-12-01T03:00:00.000Z',
  winnerCount: 1,
  status: 'open',
  seedHash: '9325cb1b9b43ab52ca7dbb4439f22683061b42a5f46d3cab130d575899aa39c1',
};
