import {DEFAULT_RADIUS_M} from '@michikusa/core/rules/geo';
import {calculateRouteLengthM} from '@michikusa/core/rules/routeLength';
import {parseOffsets} from '../cityLayout';
import {getRelativeTime, type DemoContext} from '../demoContext';
import {toCityCoordinate} from '../geography';
import type {SceneImageIds} from './scenes';

// `checkpointNames` is keyed by the index of a point of `route`.
const COURSES = [
  {
    title: 'まちなか商店街さんぽ',
    description:
      '市役所から中央公園を通り、昔ながらの商店街をめぐります。歩道が広くベンチも多いので、はじめての方におすすめです。',
    scene: 'town',
    wardIndex: 0,
    points: 30,
    isRecommended: true,
    isStepFree: true,
    route: '0,0 0,300 300,300 450,450 600,300 600,0 300,0',
    checkpointNames: {
      0: '市役所前広場',
      3: '中央公園の時計台',
      6: 'なぎはら商店街',
    },
  },
  {
    title: '凪川さくら堤コース',
    description:
      '約300本の桜が並ぶ堤防を、2つの橋を渡って一周します。平らな舗装路で、お手洗いは川辺の広場にあります。',
    scene: 'riverside',
    wardIndex: 2,
    points: 40,
    isRecommended: true,
    isStepFree: true,
    route: '900,0 1100,0 1070,300 1080,600 1270,600 1255,300 1300,0 1500,0',
    checkpointNames: {
      1: 'さくら橋',
      2: '桜のトンネル',
      4: 'かわせみ橋',
      7: '川辺の広場',
    },
  },
  {
    title: '港と灯台 しおかぜの道',
    description:
      '松林の海浜公園から朝市の岸壁を抜け、岬の灯台をめざします。風の強い日は、帽子を飛ばされないようご注意ください。',
    scene: 'lighthouse',
    wardIndex: 1,
    points: 50,
    isRecommended: true,
    isStepFree: false,
    route:
      '1150,-1300 750,-1380 300,-1350 -300,-1350 -750,-1350 -930,-1580 -1020,-1850',
    checkpointNames: {
      0: '海浜公園の松林',
      2: '渡し船のりば',
      3: '凪原港の朝市',
      6: '凪崎灯台',
    },
  },
  {
    title: '城山 歴史の坂道',
    description:
      '武家屋敷の通りから石段を上り、天守のある山頂へ向かいます。坂と階段が続きますので、歩きやすい靴でお出かけください。',
    scene: 'castle',
    wardIndex: 3,
    points: 60,
    isRecommended: false,
    isStepFree: false,
    route:
      '-600,300 -900,300 -900,600 -1200,620 -1550,560 -1880,760 -1900,1100 -1700,1220 -1550,1000 -1250,1100 -900,1200',
    checkpointNames: {
      0: '武家屋敷通り',
      3: '大手門跡',
      5: '城山神社',
      8: '凪原城の天守',
      10: 'からめ手の茶屋',
    },
  },
  {
    title: '若草公園 池めぐり',
    description:
      '木かげの遊歩道で、かがみ池をひと回りします。車いすやベビーカーでも通れます。',
    scene: 'pond',
    wardIndex: 4,
    points: 30,
    isRecommended: false,
    isStepFree: true,
    route:
      '300,1380 300,1550 500,1600 590,1750 500,1910 300,1950 90,1910 10,1750 100,1600 300,1550',
    checkpointNames: {
      0: '公園の南門',
      3: '野鳥の観察小屋',
      7: 'あじさいの小道',
    },
  },
  {
    title: '朝日の田んぼ道',
    description:
      '用水路に沿って、見晴らしのよい田園を歩きます。日かげが少ないため、飲み物をお持ちください。',
    scene: 'fields',
    wardIndex: 5,
    points: 50,
    isRecommended: false,
    isStepFree: false,
    route: '1800,0 2400,0 2400,600 2400,1200 1800,1200 1800,300',
    checkpointNames: {
      0: '農産物の直売所',
      2: '水車小屋',
      3: '一本松',
      4: '朝日のお地蔵さま',
    },
  },
] as const;

export function buildRealCourses(
  context: DemoContext,
  imageIds: SceneImageIds,
) {
  return COURSES.map(
    ({scene, wardIndex, route, checkpointNames, ...columns}) => {
      const polyline = parseOffsets(route).map(toCityCoordinate);
      const checkpoints = Object.entries(checkpointNames).map(
        ([pointIndex, name]) => ({
          ...polyline[Number(pointIndex)],
          name,
          radiusM: DEFAULT_RADIUS_M,
        }),
      );
      return {
        ...columns,
        type: 'real' as const,
        imageId: imageIds[scene],
        areaId: context.areaIds[wardIndex],
        lengthM: Math.round(calculateRouteLengthM([polyline])),
        polylines: JSON.stringify([polyline]),
        checkpoints: JSON.stringify(checkpoints),
        publishAt: getRelativeTime(context, -90),
      };
    },
  );
}
