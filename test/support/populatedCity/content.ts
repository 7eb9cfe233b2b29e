import {TEST_NOW} from '../../fakes/manualClock';
import {insertNotice} from '../noticeRecords';
import {createImage} from '../publishingRecords';
import {insertGroup} from '../rankingRecords';
import {insertReward, insertRow, insertSchool, PUBLISHED_AT} from '../records';
import {insertSurvey} from '../surveyRecords';
import {
  insertCourse,
  insertEvent,
  insertRally,
  insertVirtualCourse,
} from '../walkRecords';

/** One record of each kind that staff publish. No two uses share an image. */
export async function insertContent(server) {
  const {db} = server;
  const content = await createImage().webp().toBuffer();

  async function insertImage() {
    const image = await insertRow(db, 'images', {
      contentType: 'image/webp',
      content,
      createdAt: PUBLISHED_AT,
    });
    return {imageId: image.id};
  }

  const school = await insertSchool(db);
  const coverPhoto = await insertImage();
  return {
    school,
    schoolReport: await insertNotice(db, {
      ...coverPhoto,
      publishAt: PUBLISHED_AT,
      title: '図書を購入しました',
      schoolId: school.id,
      fiscalYear: 2024,
      photos: JSON.stringify([
        {...coverPhoto, caption: '図書室'},
        {...(await insertImage()), caption: '新しい本'},
      ]),
    }),
    notice: await insertNotice(db, {
      ...(await insertImage()),
      publishAt: PUBLISHED_AT,
    }),
    survey: await insertSurvey(db),
    unansweredSurvey: await insertSurvey(db, {title: '公園について'}),
    course: await insertCourse(db, await insertImage()),
    virtualCourse: await insertVirtualCourse(db, {
      milestones: [
        {...(await insertImage()), atM: 3000, title: '一里塚', description: ''},
      ],
    }),
    event: await insertEvent(db, await insertImage()),
    unjoinedEvent: await insertEvent(db, {title: '歩き方教室'}),
    rally: await insertRally(db),
    company: await insertGroup(server, [], {
      kind: 'company',
      name: 'みどり製作所',
    }),
    openReward: await insertReward(db, await insertImage()),
    closedReward: await insertReward(db, {title: '入浴券', drawAt: TEST_NOW}),
    claimedReward: await insertReward(db, {
      title: '商品券',
      drawAt: '2026-10-14T11:00:00+09:00',
    }),
    dispatchedReward: await insertReward(db, {
      title: '手ぬぐい',
      drawAt: '2026-10-14T10:00:00+09:00',
    }),
  };
}
