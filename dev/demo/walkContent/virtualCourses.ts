import {getRelativeTime, type DemoContext} from '../demoContext';
import type {SceneImageIds} from './scenes';

const COURSES = [
  {
    title: '凪の島めぐり',
    description:
      '沖に浮かぶ小さな島々を渡る、短い旅です。2、3日の散歩でゴールできます。',
    scene: 'islands',
    lengthM: 10_000,
    points: 30,
    isRecommended: true,
    milestones: [
      [
        2000,
        'かもめ島の灯台',
        '白い灯台が、行き交う船を見守っています。',
        'lighthouse',
      ],
      [
        6000,
        'みかん島の港町',
        '色とりどりの屋根の下から、甘い香りがただよいます。',
        'town',
      ],
      [
        10_000,
        '夕凪の大鳥居',
        '風がやみ、海が夕日の色に染まりました。',
        'seaGate',
      ],
    ],
  },
  {
    title: '旧凪原街道 峠ごえの旅',
    description:
      '江戸時代の旅人になった気分で、城下から峠までの街道をたどります。',
    scene: 'highway',
    lengthM: 80_000,
    points: 80,
    isRecommended: false,
    milestones: [
      [
        5000,
        '城下の見送り',
        'お城を振り返り、いよいよ旅の始まりです。',
        'castle',
      ],
      [
        20_000,
        'こがね田の一里塚',
        '見渡すかぎりの稲穂が、風に揺れています。',
        'fields',
      ],
      [
        40_000,
        '花見の宿場',
        'ちょうちんに灯がともりました。今夜はここでひと休み。',
        'postTown',
      ],
      [65_000, '杉木立の社', '峠ごえの無事をお祈りしましょう。', 'shrine'],
      [80_000, '雲見峠', '雲の海の向こうに、朝日が昇ります。', 'summit'],
    ],
  },
  {
    title: '月の都へ 星空の道',
    description: '毎日の歩数を積み重ねて、夜空の向こうの都をめざす長い旅です。',
    scene: 'starBridge',
    lengthM: 300_000,
    points: 150,
    isRecommended: false,
    milestones: [
      [
        30_000,
        '灯ろうの丘',
        '小さな明かりが、空への道を照らします。',
        'nightWalk',
      ],
      [
        150_000,
        '天の川の橋',
        'ちょうど半分です。足もとを星が流れていきます。',
        'starBridge',
      ],
      [300_000, '月の都', '長い道のり、おつかれさまでした。', 'moonCastle'],
    ],
  },
] as const;

export function buildVirtualCourses(
  context: DemoContext,
  imageIds: SceneImageIds,
) {
  return COURSES.map(({scene, milestones, ...columns}) => ({
    ...columns,
    type: 'virtual' as const,
    imageId: imageIds[scene],
    milestones: JSON.stringify(
      milestones.map(([atM, title, description, milestoneScene]) => ({
        atM,
        title,
        description,
        imageId: imageIds[milestoneScene],
      })),
    ),
    publishAt: getRelativeTime(context, -90),
  }));
}
