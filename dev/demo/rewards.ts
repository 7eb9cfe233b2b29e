import type {DemoContext} from './demoContext';
import {insertDemoReward, type DemoReward} from './insertDemoReward';
import {REWARD_ILLUSTRATIONS} from './rewardIllustrations';

const OPEN_REWARDS: DemoReward[] = [
  {
    title: '凪原産のお米 5kg',
    description:
      '市内の棚田で育てたお米です。つやと甘みがあり、冷めてもおいしく召し上がれます。発送の直前に精米してお届けします。',
    illustration: REWARD_ILLUSTRATIONS.rice,
    winnerCount: 10,
    publishDayOffset: -25,
    drawDayOffset: 4,
    entrantCount: 36,
    testLoginTickets: 3,
  },
  {
    title: '日帰り温泉 ペア入浴券',
    description:
      '山を望む露天風呂で、歩いた足をゆっくり休めませんか。2名様分の入浴券に、貸しタオルが付きます。お届けから6か月間ご利用いただけます。',
    illustration: REWARD_ILLUSTRATIONS.hotSpring,
    winnerCount: 5,
    publishDayOffset: -18,
    drawDayOffset: 12,
    entrantCount: 28,
  },
  {
    title: 'ウォーキングシューズ引換券',
    description:
      '市内の協力店で足の形を測り、ご自分に合う一足をお選びいただけます。引き換えの期限は、お届けから3か月です。',
    illustration: REWARD_ILLUSTRATIONS.walkingShoes,
    winnerCount: 3,
    publishDayOffset: -14,
    drawDayOffset: 20,
    entrantCount: 22,
  },
  {
    title: '季節のかんきつ 詰め合わせ 3kg',
    description:
      '海沿いの段々畑から、その時期にいちばんおいしい品種を選んでお届けします。品種はお選びいただけません。',
    illustration: REWARD_ILLUSTRATIONS.mandarins,
    winnerCount: 8,
    publishDayOffset: -10,
    drawDayOffset: 27,
    entrantCount: 16,
  },
  {
    title: '市立水族館 ファミリー招待券',
    description:
      '大人2名様と中学生以下2名様まで入館できます。お子さんやお孫さんとのお出かけにどうぞ。お届けから1年間ご利用いただけます。',
    illustration: REWARD_ILLUSTRATIONS.aquarium,
    winnerCount: 6,
    publishDayOffset: -7,
    drawDayOffset: 35,
    entrantCount: 12,
  },
  {
    title: '市民ホール 演奏会ペアチケット',
    description:
      '市民ホールの定期演奏会から、お好きな公演を1つお選びいただけます。車いす席もご用意しています。',
    illustration: REWARD_ILLUSTRATIONS.concert,
    winnerCount: 4,
    publishDayOffset: -4,
    drawDayOffset: 45,
    entrantCount: 8,
  },
  {
    title: 'お茶と和菓子のセット',
    description:
      '市内の茶園の煎茶100gと、商店街の和菓子8個の詰め合わせです。和菓子には小麦・卵・大豆を使ったものがあります。',
    illustration: REWARD_ILLUSTRATIONS.teaAndSweets,
    winnerCount: 15,
    publishDayOffset: -2,
    drawDayOffset: 56,
    entrantCount: 5,
  },
];

export async function loadRewards(context: DemoContext): Promise<void> {
  for (const reward of OPEN_REWARDS) {
    await insertDemoReward(context, reward);
  }
}
