import {expect, test} from 'vitest';
import {searchSchools} from '../../../src/utils/helpers/schoolSearch';
import {FAKE_SCHOOLS} from '../../fakes/api/fixtures';

const SCHOOLS = [
  ...FAKE_SCHOOLS,
  {name: '第２小学校', nameKana: null, ward: null},
];

test.each([
  ['桜', ['桜台小学校']],
  ['さくら', ['桜台小学校']],
  ['ｻｸﾗﾀﾞｲ', ['桜台小学校']],
  ['緑ケ丘', ['緑ヶ丘小学校']],
  ['第2', ['第２小学校']],
  ['南区', ['緑ヶ丘小学校', '若葉特別支援学校']],
  ['南区\u3000わかば ', ['若葉特別支援学校']],
  ['北区 わかば', []],
  ['.*', []],
])('the query "%s" finds %j', (query, expectedNames) => {
  expect(searchSchools(SCHOOLS, query).map(school => school.name)).toEqual(
    expectedNames,
  );
});
