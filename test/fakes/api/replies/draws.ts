import {TEST_NOW} from '../../manualClock';
import {FAKE_DRAW_SEED, FAKE_RECORD_ID, FAKE_REWARD} from '../fixtures';

const DRAW = {title: '温泉の入浴券', winnerCount: 1, entrantCount: 12};
const WINNER = {position: 1, entryNumber: 7};
const PRIZE = {
  rewardId: FAKE_RECORD_ID,
  title: DRAW.title,
  status: 'unclaimed',
  lastClaimDate: '2026-10-28',
  claimedAt: null,
  dispatchedAt: null,
  trackingNumber: null,
  isAddressLocked: false,
};

export const drawReplies = {
  getSummary: {
    ...DRAW,
    drawnAt: TEST_NOW,
    ticketCount: 30,
    excludedCount: 0,
    seed: FAKE_DRAW_SEED,
    seedHash: FAKE_REWARD.seedHash,
    entriesHash: 'b'.repeat(64),
    recordUrl: `https://michikusa.example/v1/draws/${FAKE_RECORD_ID}/record`,
    winners: [{...WINNER, isForfeited: false}],
  },
  getResult: {
    ...DRAW,
    ...WINNER,
    imageUrl: null,
    tickets: 2,
    prize: PRIZE,
    delivery: null,
  },
  listPrizes: {prizes: [PRIZE]},
};
