import type {DemoReward} from './insertDemoReward';
import {REWARD_ILLUSTRATIONS} from './rewardIllustrations';

export interface DrawnReward extends DemoReward {
  isWonByTestLogin: boolean;
  /** Winners who give no address, starting from the lowest entry number. */
  unclaimedCount: number;
  isDispatched: boolean;
}

export const DRAWN_REWARDS: DrawnReward[] = [
  {
    title: '茶園の煎茶 飲みくらべ3種',
    description: '市内の3つの茶園から、煎茶を50gずつお届けします。',
    illustration: REWARD_ILLUSTRATIONS.teaAndSweets,
    winnerCount: 2,
    publishDayOffset: -150,
    drawDayOffset: -120,
    entrantCount: 12,
    testLoginTickets: 1,
    isWonByTestLogin: false,
    unclaimedCount: 0,
    isDispatched: true,
  },
  {
    title: '夜の水族館 ペア招待券',
    description:
      '閉館後の市立水族館を、飼育員の案内でめぐる催しに2名様をご招待します。',
    illustration: REWARD_ILLUSTRATIONS.aquarium,
    winnerCount: 3,
    publishDayOffset: -70,
    drawDayOffset: -40,
    entrantCount: 20,
    testLoginTickets: 1,
    isWonByTestLogin: false,
    unclaimedCount: 1,
    isDispatched: true,
  },
  {
    title: 'みかんジュース 6本入り',
    description: '海沿いの畑のみかんだけをしぼった、果汁100%のジュースです。',
    illustration: REWARD_ILLUSTRATIONS.mandarins,
    winnerCount: 3,
    publishDayOffset: -55,
    drawDayOffset: -25,
    entrantCount: 18,
    testLoginTickets: 1,
    isWonByTestLogin: true,
    unclaimedCount: 0,
    isDispatched: true,
  },
  {
    title: '棚田のお米 食べくらべセット',
    description: '市内の棚田で育てた3つの品種を、1kgずつお届けします。',
    illustration: REWARD_ILLUSTRATIONS.rice,
    winnerCount: 5,
    publishDayOffset: -32,
    drawDayOffset: -2,
    entrantCount: 26,
    testLoginTickets: 2,
    isWonByTestLogin: true,
    unclaimedCount: 2,
    isDispatched: false,
  },
];

export const CLOSED_REWARD: DemoReward = {
  title: '市営温泉 入浴回数券',
  description:
    '市営の温泉で使える、5回分の回数券です。お届けから6か月間ご利用いただけます。',
  illustration: REWARD_ILLUSTRATIONS.hotSpring,
  winnerCount: 4,
  publishDayOffset: -29,
  drawDayOffset: -1,
  entrantCount: 24,
  testLoginTickets: 1,
};

export const CANCELLED_REWARD: DemoReward = {
  title: '室内楽の夕べ 招待券',
  description: '市民ホールで開く室内楽の演奏会に、1名様をご招待します。',
  illustration: REWARD_ILLUSTRATIONS.concert,
  winnerCount: 2,
  publishDayOffset: -110,
  drawDayOffset: -85,
  entrantCount: 6,
  testLoginTickets: 1,
};
