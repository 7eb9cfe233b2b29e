import type {ServerContext} from '../../server/src/context';
import type {DemoContext} from './demoContext';
import {loadCity} from './city';
import {loadDraws} from './draws';
import {loadGroups} from './groups';
import {loadHelpDeskCases} from './helpDesk';
import {loadHistory} from './history';
import {loadImpact} from './impact';
import {loadNotices} from './notices';
import {loadRewards} from './rewards';
import {loadSchoolCampaigns} from './schoolCampaigns';
import {loadSchools} from './schools';
import {loadStaff} from './staff';
import {loadSurveys} from './surveys';
import {loadWalkers} from './walkers';
import {loadWalks} from './walks';
import {loadWeights} from './weights';

const LOADERS: ((context: DemoContext) => Promise<void>)[] = [
  // First, so that these old awards do not top the ledgers, which list entries as they were posted.
  loadSurveys,
  loadHistory,
  loadStaff,
  loadRewards,
  loadWeights,
  loadNotices,
  loadWalks,
  loadGroups,
  loadDraws,
  loadSchoolCampaigns,
  loadImpact,
  loadHelpDeskCases,
];

export async function loadDemoCity(context: ServerContext): Promise<void> {
  const areaIds = await loadCity(context);
  const schoolIds = await loadSchools(context);
  const walkerIds = await loadWalkers(context, areaIds);
  for (const loadContent of LOADERS) {
    await loadContent({...context, areaIds, schoolIds, walkerIds});
  }
}
