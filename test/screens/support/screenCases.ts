import {i18n} from '../../../src/utils/i18n';
import {
  FAKE_RECORD_ID,
  FAKE_REWARD,
  FAKE_SCHOOLS,
} from '../../fakes/api/fixtures';
import {FAKE_RALLY} from '../../fakes/api/replies/events';

const [SCHOOL] = FAKE_SCHOOLS;
const RECORD_PARAMS = {id: FAKE_RECORD_ID};
const RALLY_PARAMS = {id: FAKE_RALLY.id};
const REWARD_PARAMS = {rewardId: FAKE_REWARD.id};

/** A screen that shows `expectedText` once it has loaded, and a loading or failed state before. */
function defineQueryCase(expectedText, params = undefined) {
  return {expectedText, params, hasQueryStates: true};
}

/** A screen that shows the text of `translationKey` whatever the server does. */
function defineStaticCase(translationKey, params = undefined) {
  return {expectedText: i18n.t(translationKey), params, hasQueryStates: false};
}

/** One case or several for each route name. */
export const SCREEN_CASES = {
  AccountDeletion: defineStaticCase('settings.deletion.headline'),
  ActiveWalk: defineStaticCase('walk.active.none.title'),
  Consent: defineStaticCase('onboarding.consent.headline'),
  Course: defineQueryCase('さくら橋', RECORD_PARAMS),
  Donate: defineQueryCase(SCHOOL.name),
  DonationAmount: defineQueryCase(SCHOOL.name, {schoolId: SCHOOL.id}),
  DonationResult: defineStaticCase('give.result.thanks', {
    schoolName: SCHOOL.name,
    receipt: {schoolId: SCHOOL.id, points: 200, ticketsIssued: 2, balance: 50},
  }),
  DrawRecord: defineQueryCase('温泉の入浴券', REWARD_PARAMS),
  DrawResult: defineQueryCase('温泉の入浴券', REWARD_PARAMS),
  EarningGuide: defineStaticCase('give.earning.more'),
  EntryResult: defineStaticCase('give.result.goodLuck', {
    rewardTitle: FAKE_REWARD.title,
    receipt: {tickets: 1, entryNumber: 7, ticketsRemaining: 2},
  }),
  Event: [
    defineQueryCase('中央公園', RECORD_PARAMS),
    defineQueryCase('時計台', RALLY_PARAMS),
  ],
  Give: defineQueryCase(FAKE_REWARD.title),
  Group: defineQueryCase('はやあし', RECORD_PARAMS),
  GroupCreate: defineStaticCase('ranking.create.headline'),
  GroupJoin: defineStaticCase('ranking.join.headline'),
  GroupRename: defineStaticCase('ranking.name.label', {
    ...RECORD_PARAMS,
    name: '朝の散歩会',
  }),
  GroupSettings: defineQueryCase('ACD347', RECORD_PARAMS),
  HealthPrompt: defineStaticCase('onboarding.health.headline'),
  Help: defineQueryCase('健康推進課'),
  Home: defineQueryCase('250 ポイント'),
  LegalText: defineQueryCase('利用規約の本文', {document: 'terms'}),
  Licenses: defineStaticCase('settings.licensesIntro'),
  LocationPrompt: defineStaticCase('onboarding.location.headline'),
  Me: defineStaticCase('settings.me.steps'),
  MyEntries: defineQueryCase(FAKE_REWARD.title),
  MyGiving: defineQueryCase('2026年10月14日'),
  Notice: defineQueryCase(/迂回路/, RECORD_PARAMS),
  Notices: defineQueryCase('遊歩道の工事'),
  NotificationPrompt: defineStaticCase('onboarding.notifications.headline'),
  Permissions: defineStaticCase('settings.permissions.locationHint'),
  Points: defineQueryCase('散歩の習慣'),
  PrizeClaim: defineQueryCase(/温泉の入浴券/, REWARD_PARAMS),
  ProfileEdit: defineQueryCase('北区'),
  ProfileSetup: defineQueryCase('北区'),
  Ranking: defineQueryCase('はやあし'),
  RequestConfirmation: defineStaticCase('give.request.donation.question', {
    request: {kind: 'donation', body: {points: 200}, schoolName: SCHOOL.name},
  }),
  RewardDetail: defineQueryCase(FAKE_REWARD.description, REWARD_PARAMS),
  RewardEntry: defineQueryCase(FAKE_REWARD.title, REWARD_PARAMS),
  Rewards: defineQueryCase(FAKE_REWARD.title),
  School: defineQueryCase('図書室に本が届きました', {id: SCHOOL.id}),
  SchoolReport: defineQueryCase('新しい本棚', RECORD_PARAMS),
  Schools: defineQueryCase(SCHOOL.name),
  Settings: defineStaticCase('settings.goal'),
  ShareApp: defineQueryCase(/20ポイント/),
  SignIn: defineStaticCase('signIn.headline'),
  SignInCode: defineStaticCase('signIn.code.headline', {
    contact: 'walker@example.com',
  }),
  StampBook: defineQueryCase('図書館', RALLY_PARAMS),
  StandingDonation: defineQueryCase(i18n.t('impact.standing.disabled')),
  StandingDonationSchool: defineQueryCase(SCHOOL.name),
  StepHistory: defineQueryCase('6,543歩'),
  Survey: defineQueryCase('よく歩く時間は？', RECORD_PARAMS),
  Surveys: defineQueryCase('散歩の習慣'),
  SyncStatus: defineStaticCase('records.queue.empty'),
  TransferEntry: defineStaticCase('settings.transfer.entryHeadline'),
  TransferIssue: defineStaticCase('settings.transfer.headline'),
  VirtualCourse: defineQueryCase('一里塚', RECORD_PARAMS),
  Walk: defineQueryCase('1. 川沿いコース'),
  Weight: defineQueryCase('64.2 kg'),
  WeightEntry: defineStaticCase('records.weight.privacy'),
  Welcome: defineStaticCase('signIn.welcome.walk'),
};
