import {expect} from 'vitest';
import {insertSchool} from '../support/records';
import {startTestServer, test} from '../support/serverTest';

test('anyone can read the city and its areas in order', async ({server}) => {
  expect(await server.anonymous.api.city.getCity()).toMatchObject({
    name: 'テスト市',
    areas: [{name: '北区'}, {name: '南区'}],
    termsVersion: 1,
    isSmsOffered: true,
    contact: {department: '健康推進課'},
  });
});

test('SMS is not offered without a gateway', async () => {
  const server = await startTestServer({smsSender: null});
  expect(await server.anonymous.api.city.getCity()).toMatchObject({
    isSmsOffered: false,
  });
});

test('an empty database reports that the city is not configured', async () => {
  const server = await startTestServer({hasCity: false});
  await expect(server.anonymous.api.city.getCity()).rejects.toMatchObject({
    code: 'city_not_configured',
  });
});

test('an untranslated legal text is served in Japanese', async ({server}) => {
  await server.db
    .updateTable('legalTexts')
    .set({termsEn: 'Terms text'})
    .execute();
  expect(
    await server.anonymous.api.city.getLegalTexts({query: {language: 'en'}}),
  ).toEqual({
    termsVersion: 1,
    terms: 'Terms text',
    privacy: 'プライバシーポリシーの本文',
  });
});

test('active schools are listed in kana order', async ({server, walker}) => {
  await insertSchool(server.db, {name: '若葉小学校', nameKana: 'わかば'});
  await insertSchool(server.db, {name: '青葉小学校', nameKana: 'あおば'});
  await insertSchool(server.db, {isActive: false});
  expect((await walker.api.schools.listSchools()).schools).toMatchObject([
    {name: '青葉小学校'},
    {name: '若葉小学校'},
  ]);
});
