import {screen} from '@testing-library/react-native';
import {
  SCREENS_BY_STAGE,
  SHARED_SCREENS,
} from '../../src/navigation/AppNavigator';
import {TABS} from '../../src/navigation/tabs/tabs';
import {i18n} from '../../src/utils/i18n';
import {ALL_ROUTES} from '../fakes/api/fakeApi';
import {FAKE_REWARD} from '../fakes/api/fixtures';
import {addLedgerEntry} from '../fakes/api/stateChanges';
import {listTreeViolations} from './support/auditTree';
import {renderScreen} from './support/renderScreen';
import {SCREEN_CASES} from './support/screenCases';
import {createSignedInPhone, launchSignedInApp} from './support/testPhone';

const {Tabs, ...SCREENS} = Object.assign(
  Object.fromEntries(TABS.map(tab => [tab.name, tab])),
  SHARED_SCREENS,
  ...Object.values(SCREENS_BY_STAGE),
);
const CASES = Object.entries(SCREEN_CASES).flatMap(([name, cases]) =>
  [cases].flat().map(screenCase => ({name, ...screenCase})),
);

async function createPhoneWithRecords() {
  const phone = await createSignedInPhone({
    tickets: 3,
    entriesByRewardId: {
      [FAKE_REWARD.id]: {entryNumber: 7, tickets: 1, result: 'pending'},
    },
  });
  addLedgerEntry(phone.server.state, {
    kind: 'survey',
    amount: 250,
    label: '散歩の習慣',
  });
  return phone;
}

async function expectUsableScreen(expectedText) {
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect(listTreeViolations()).toEqual([]);
}

test('every screen in the navigation tables has a case', () => {
  expect(Object.keys(SCREEN_CASES).sort()).toEqual(Object.keys(SCREENS).sort());
});

test('the tab bar renders', async () => {
  await launchSignedInApp('me');
  await expectUsableScreen(i18n.t('common.tabs.Ranking'));
});

describe.each(CASES)(
  '$name',
  ({name, params, expectedText, hasQueryStates}) => {
    const getStateText = translationKey =>
      hasQueryStates ? i18n.t(translationKey) : expectedText;

    test('renders with data', async () => {
      const phone = await createPhoneWithRecords();
      await renderScreen(phone, SCREENS[name].component, params);
      await expectUsableScreen(expectedText);
    });

    test('renders while loading', async () => {
      const phone = await createSignedInPhone();
      phone.server.delayRequests(ALL_ROUTES);
      await renderScreen(phone, SCREENS[name].component, params);
      await expectUsableScreen(getStateText('common.loading'));
    });

    test('renders after a failure', async () => {
      const phone = await createSignedInPhone();
      phone.server.failRequests(ALL_ROUTES);
      await renderScreen(phone, SCREENS[name].component, params);
      await expectUsableScreen(getStateText('common.loadFailed'));
    });
  },
);
