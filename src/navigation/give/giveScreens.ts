import {DonateScreen} from '../../screens/give/DonateScreen';
import {DonationAmountScreen} from '../../screens/give/DonationAmountScreen';
import {DonationResultScreen} from '../../screens/give/DonationResultScreen';
import {EarningGuideScreen} from '../../screens/give/EarningGuideScreen';
import {EntryResultScreen} from '../../screens/give/EntryResultScreen';
import {MyEntriesScreen} from '../../screens/give/MyEntriesScreen';
import {PointsScreen} from '../../screens/give/PointsScreen';
import {RequestConfirmationScreen} from '../../screens/give/RequestConfirmationScreen';
import {RewardDetailScreen} from '../../screens/give/RewardDetailScreen';
import {RewardEntryScreen} from '../../screens/give/RewardEntryScreen';
import {RewardsScreen} from '../../screens/give/RewardsScreen';
import type {
  DonationOutcome,
  EntryOutcome,
} from '../../services/spendingRequests';
import type {SpendingRequest} from '../../store/pendingRequests';
import type {ScreenTable} from '../screenTable';

export type GiveParamList = {
  Points: undefined;
  EarningGuide: undefined;
  /** With `schoolId`, the choice of school is skipped. */
  Donate: {schoolId?: string} | undefined;
  DonationAmount: {schoolId: string | null};
  DonationResult: DonationOutcome;
  Rewards: undefined;
  RewardDetail: {rewardId: string};
  RewardEntry: {rewardId: string};
  EntryResult: EntryOutcome;
  MyEntries: undefined;
  RequestConfirmation: {request: SpendingRequest};
};

export const GIVE_SCREENS: ScreenTable<GiveParamList> = {
  Points: {component: PointsScreen, path: 'points'},
  EarningGuide: {component: EarningGuideScreen, path: 'how-to-earn'},
  Donate: {component: DonateScreen, path: 'donate'},
  DonationAmount: {component: DonationAmountScreen},
  DonationResult: {component: DonationResultScreen},
  Rewards: {component: RewardsScreen, path: 'rewards'},
  RewardDetail: {component: RewardDetailScreen, path: 'rewards/:rewardId'},
  RewardEntry: {component: RewardEntryScreen},
  EntryResult: {component: EntryResultScreen},
  MyEntries: {component: MyEntriesScreen, path: 'entries'},
  RequestConfirmation: {component: RequestConfirmationScreen},
};
