import type {ServerContext} from '../../server/src/context';
import {WARDS} from './geography';

const LEGAL_TEXTS = {
  terms: [
    '第1条（目的）\nこの規約は、凪原市が運営するウォーキングアプリ「みちくさ」の利用条件を定めます。',
    '第2条（ポイント）\nポイントは歩数やイベントへの参加に応じて付与され、市立学校への寄付にのみ使えます。換金や譲渡はできません。ポイントは毎年3月31日の終わりに失効します。',
    '第3条（抽選）\n抽選に応募できるのは、市内に在住、在勤または在学する18歳以上の方です。',
    '第4条（禁止事項）\n歩数や位置情報を偽ること、複数のアカウントを使うことを禁止します。市は、不正に得られたポイントを取り消すことがあります。',
    '第5条（安全）\n歩きながらの操作はおやめください。体調と周囲に気をつけて、無理のない範囲でご利用ください。',
  ].join('\n\n'),
  privacy: [
    '1. 取得する情報\n連絡先、プロフィール、1日ごとの歩数、入力された体重、コースやイベントの参加記録を取得します。移動の経路は保存しません。',
    '2. 利用目的\nポイントの計算、ランキング、賞品の発送、個人を特定しない統計の作成に利用します。体重を職員が見ることはありません。',
    '3. 削除\nアプリの設定からいつでもアカウントを削除できます。寄付は、個人と結びつかない合計として残ります。',
  ].join('\n\n'),
  termsEn: [
    '1. Purpose\nThese terms govern Michikusa, the walking app run by Nagihara City.',
    '2. Points\nPoints are earned by walking and by joining events, and can only be donated to city schools. They cannot be cashed or transferred, and expire at the end of 31 March each year.',
    '3. Draws\nDraws are open to people aged 18 or over who live, work or study in the city.',
    '4. Misuse\nDo not falsify steps or positions, or use several accounts. The city may take back points gained that way.',
    '5. Safety\nDo not use the phone while walking, and stay within what your health allows.',
  ].join('\n\n'),
  privacyEn: [
    '1. What we collect\nYour contact, profile, daily steps, any weight that you enter, and the courses and events that you join. Your route is not stored.',
    '2. How we use it\nFor points, rankings, sending prizes and anonymous statistics. Staff never see your weight.',
    '3. Deletion\nYou can delete your account in Settings at any time. Donations remain as totals with no link to you.',
  ].join('\n\n'),
};

/** Returns the ids of the wards. */
export async function loadCity({db, clock}: ServerContext): Promise<string[]> {
  await db
    .insertInto('citySettings')
    .values({
      name: '凪原市',
      nameEn: 'Nagihara City',
      contactDepartment: '凪原市 健康づくり課',
      contactPhone: '000-000-0000',
      contactEmail: 'michikusa@nagihara.example',
      contactHours: '平日 8:30〜17:15',
      appStoreUrl: 'https://nagihara.example/michikusa/ios',
      playStoreUrl: 'https://nagihara.example/michikusa/android',
    })
    .execute();
  await db
    .insertInto('legalTexts')
    .values({...LEGAL_TEXTS, termsVersion: 1, createdAt: clock.now()})
    .execute();
  const areas = await db
    .insertInto('areas')
    .values(WARDS.map((ward, sortOrder) => ({...ward, sortOrder})))
    .returning('id')
    .execute();
  return areas.map(area => area.id);
}
