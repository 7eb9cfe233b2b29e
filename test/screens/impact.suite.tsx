import {screen} from '@testing-library/react-native';
import {FAKE_SCHOOLS} from '../fakes/api/fixtures';
import {
  createSignedInPhone,
  findButton,
  launchSignedInApp,
  pressButton,
} from './support/testPhone';

const [SCHOOL] = FAKE_SCHOOLS;

async function openSchoolPage(overrides) {
  const phone = await createSignedInPhone();
  phone.api.impact.getSchoolPage = async () => ({
    ...SCHOOL,
    isActive: true,
    fiscalYear: 2026,
    pointsPerYen: 10,
    isOverBudget: false,
    points: 5000,
    ownPoints: 0,
    supporterCount: 3,
    estimatedYen: 500,
    targetYen: null,
    settledYears: [],
    reports: [],
    ...overrides,
  });
  await phone.launchApp(`schools/${SCHOOL.id}`);
}

test('a reached target is labelled as an estimate', async () => {
  await openSchoolPage({targetYen: 500});
  expect(await screen.findByText('目標を達成する見込みです')).toBeOnTheScreen();
});

test("a closed school's page offers no donation", async () => {
  await openSchoolPage({isActive: false});
  expect(await screen.findByText(/寄付の受付を終了/)).toBeOnTheScreen();
  expect(screen.queryByText('この学校に寄付する')).toBeNull();
});

test('My giving does not claim to be empty when it cannot load', async () => {
  const phone = await createSignedInPhone();
  phone.server.failRequests('impact.listGivingYears');
  await phone.launchApp('my-giving');
  expect(await findButton('もう一度試す')).toBeOnTheScreen();
  expect(screen.queryByText('まだ寄付の記録はありません')).toBeNull();
});

test('the Give tab suggests only schools below their target', async () => {
  const schools = FAKE_SCHOOLS.map((school, index) => ({
    ...school,
    estimatedYen: 100 * index,
    targetYen: 100,
  }));
  await launchSignedInApp('give', {schools});
  expect(await findButton(/桜台小学校/)).toBeOnTheScreen();
  expect(screen.queryByText('緑ヶ丘小学校')).toBeNull();
});

test('a standing donation is saved only after it is confirmed', async () => {
  const phone = await createSignedInPhone();
  const saveStandingDonation = jest
    .fn()
    .mockResolvedValue({isEnabled: true, school: {...SCHOOL, isActive: true}});
  Object.assign(phone.api.impact, {
    getStandingDonation: async () => ({isEnabled: false, school: null}),
    saveStandingDonation,
  });
  await phone.launchApp('standing-donation');
  await pressButton('寄付先を選んで始める');
  await pressButton(/桜台小学校/);
  expect(saveStandingDonation).not.toHaveBeenCalled();
  await pressButton('この内容で設定する');
  expect(saveStandingDonation).toHaveBeenCalledWith({
    body: {schoolId: SCHOOL.id},
  });
});
