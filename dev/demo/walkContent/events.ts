import {DEFAULT_RADIUS_M} from '@michikusa/core/rules/geo';
import {getRelativeTime, type DemoContext} from '../demoContext';
import {toCityCoordinate} from '../geography';
import {DEMO_EVENT_CODE} from './eventCode';
import type {SceneImageIds} from './scenes';

// A `day` counts from today.
const EVENTS = [
  {
    title: '凪原八景スタンプラリー',
    body: '市民の投票で選ばれた8つの景色をめぐります。何日かに分けて回ってもかまいません。すべて集めると、達成ボーナスがもらえます。',
    scene: 'shrine',
    start: {day: -20, hour: 9},
    end: {day: 40, hour: 17},
    points: 50,
    isRally: true,
  },
  {
    title: 'なぎはら健康フェア',
    body: '血圧や骨の健康チェック、保健師による相談、地元野菜の販売があります。申し込みは要りません。参加コードは受付でお知らせします。',
    scene: 'festival',
    start: {day: -3, hour: 9},
    end: {day: 5, hour: 17},
    points: 30,
    venueName: '市役所前広場',
    ...toCityCoordinate([0, 0]),
    radiusM: 100,
    joinCode: DEMO_EVENT_CODE,
  },
  {
    title: 'ひざにやさしい歩き方教室',
    body: '理学療法士が、姿勢と靴の選び方をお教えします。期間中の毎日、午前10時から1時間です。参加コードは教室の最後にお知らせします。',
    scene: 'pond',
    start: {day: -1, hour: 9},
    end: {day: 12, hour: 17},
    points: 20,
    venueName: '若草公園 管理棟',
    joinCode: DEMO_EVENT_CODE,
  },
  {
    title: '城山 灯ろうウォーク',
    body: '500基の灯ろうが並ぶ坂道を、みんなでゆっくり歩きます。雨の場合は中止します。',
    scene: 'nightWalk',
    start: {day: 16, hour: 17},
    end: {day: 16, hour: 20},
    points: 40,
    venueName: '大手門跡',
    ...toCityCoordinate([-1200, 620]),
    radiusM: 100,
  },
  {
    title: '海辺のごみ拾いウォーク',
    body: '海浜公園から灯台まで、ごみを拾いながら歩きます。軍手と袋は市が用意します。',
    scene: 'lighthouse',
    start: {day: -25, hour: 9},
    end: {day: -25, hour: 17},
    points: 30,
    venueName: '海浜公園',
    ...toCityCoordinate([750, -1380]),
    radiusM: 150,
  },
] as const;

const RALLY_SPOTS = [
  ['市役所前の大桜', '樹齢100年をこえる、市の木です。', [0, 0]],
  ['凪原港のヨット', '白い帆が並ぶ岸壁です。', [-300, -1350]],
  ['城山の見晴らし台', '晴れた日は、遠くの山まで見渡せます。', [-1550, 1000]],
  ['朝日田園の日の出', '田んぼの向こうから朝日が昇ります。', [2400, 600]],
  ['海浜公園の松林', '潮風から町を守ってきた松林です。', [1150, -1300]],
  ['かがみ池の水鳥', '冬には渡り鳥が集まります。', [590, 1750]],
  ['中央公園のいちょう', '秋は黄色いじゅうたんになります。', [450, 450]],
  ['西町の赤鳥居', '旧街道の入口に立つ鳥居です。', [-1500, -150]],
] as const;

export async function insertEvents(
  context: DemoContext,
  imageIds: SceneImageIds,
) {
  const [rally, fair, lesson] = await context.db
    .insertInto('events')
    .values(
      EVENTS.map(({scene, start, end, ...columns}) => ({
        ...columns,
        imageId: imageIds[scene],
        startsAt: getRelativeTime(context, start.day, start.hour),
        endsAt: getRelativeTime(context, end.day, end.hour),
        publishAt: getRelativeTime(context, -40),
      })),
    )
    .returning('id')
    .execute();
  const spots = await context.db
    .insertInto('rallySpots')
    .values(
      RALLY_SPOTS.map(([name, description, offset], sortOrder) => ({
        ...toCityCoordinate(offset),
        eventId: rally.id,
        name,
        description,
        radiusM: DEFAULT_RADIUS_M,
        points: 5,
        sortOrder,
      })),
    )
    .returningAll()
    .execute();
  return {fairId: fair.id, lessonId: lesson.id, spots};
}
