import {act, screen} from '@testing-library/react-native';
import {FAKE_REWARD, FAKE_SCHOOLS} from '../fakes/api/fixtures';
import {
  createSignedInPhone,
  fillField,
  findButton,
  launchSignedInApp,
  pressButton,
  pressControl,
} from './support/testPhone';

const DONATION_ROUTE = 'donations.createDonation';
const AMOUNT_PATH = `donate?schoolId=${FAKE_SCHOOLS[0].id}`;

async function typeAmount(text, serverState = {}) {
  const phone = await launchSignedInApp(AMOUNT_PATH, {
    balance: 350,
    ...serverState,
  });
  await fillField('寄付するポイント', text);
  return phone;
}

async function openConfirmation(serverState = {}) {
  const phone = await typeAmount('250', serverState);
  await pressButton('内容を確認する');
  return phone;
}

async function createPendingDonation(serverState = {}) {
  const phone = await openConfirmation(serverState);
  phone.server.failRequests(DONATION_ROUTE);
  await pressButton('寄付する');
  await screen.findByText(/通信できませんでした/);
  phone.server.clearConditions();
  return phone;
}

describe('choosing a school', () => {
  test('an empty balance is pointed out before the choice', async () => {
    await launchSignedInApp('donate');
    expect(
      await screen.findByText('寄付できるポイントがありません'),
    ).toBeOnTheScreen();
  });

  test('a search in katakana narrows the list', async () => {
    await launchSignedInApp('donate');
    await fillField('学校をさがす', 'ミドリ');
    expect(await screen.findByText('緑ヶ丘小学校')).toBeOnTheScreen();
    expect(screen.queryByText('桜台小学校')).toBeNull();
  });

  test('a ward is found by its English name', async () => {
    const phone = await createSignedInPhone();
    phone.deviceSystem.languageTag = 'en-US';
    await phone.launchApp('donate');
    await fillField('Find a school', 'kita');
    expect(await screen.findByText('桜台小学校')).toBeOnTheScreen();
  });

  test('choosing a ward narrows the list', async () => {
    await launchSignedInApp('donate');
    await pressButton(/地区でしぼりこむ/);
    await pressControl('radio', '北区');
    expect(screen.getByText('桜台小学校')).toBeOnTheScreen();
    expect(screen.queryByText('緑ヶ丘小学校')).toBeNull();
  });

  test('a search without a match suggests other searches', async () => {
    await launchSignedInApp('donate');
    await fillField('学校をさがす', '中学校');
    expect(
      await screen.findByText(/地区の名前でお試しください/),
    ).toBeOnTheScreen();
  });

  test('a donation to no school works when the list cannot load', async () => {
    const phone = await createSignedInPhone({balance: 350});
    phone.server.failRequests('schools.listSchools');
    await phone.launchApp('donate');
    await pressButton(/学校を指定しない/);
    await fillField('寄付するポイント', '100');
    await pressButton('内容を確認する');
    await pressButton('寄付する');
    expect(
      await screen.findByText(/市内の学校に100ポイント/),
    ).toBeOnTheScreen();
  });

  test('a preselected school that has closed is explained', async () => {
    await launchSignedInApp(AMOUNT_PATH, {balance: 350, schools: []});
    expect(
      await screen.findByText(/寄付の受付を終了しました/),
    ).toBeOnTheScreen();
  });
});

describe('the amount', () => {
  test('under 100 points warns of 0 tickets and is allowed', async () => {
    await typeAmount('80');
    expect(screen.getByText('応募券は0枚です')).toBeOnTheScreen();
    expect(await findButton('内容を確認する')).toBeEnabled();
  });

  test('full-width digits give the points to the next ticket', async () => {
    await typeAmount('２７０');
    expect(screen.getByText(/あと30ポイント/)).toBeOnTheScreen();
  });

  test('"all" fills in the balance', async () => {
    await typeAmount('9999');
    await pressControl('radio', /すべて/);
    expect(screen.getByDisplayValue('350')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each(['0', '1.5', '-5'])(
    '%s is refused with the valid range',
    async text => {
      await typeAmount(text);
      expect(await screen.findByRole('alert')).toHaveTextContent(
        /1から350まで/,
      );
      expect(await findButton('内容を確認する')).toBeDisabled();
    },
  );

  test('an empty balance leads to the earning guide', async () => {
    await launchSignedInApp(AMOUNT_PATH);
    await pressButton('ポイントのため方を見る');
    expect(await screen.findByText('1日に最大20ポイント')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('a second press during a slow request sends nothing', async () => {
    const {server} = await openConfirmation();
    const releaseRequests = server.delayRequests(DONATION_ROUTE);
    await pressButton('寄付する');
    await pressButton('寄付する');
    await act(async () => releaseRequests());
    expect(await screen.findByTestId('tickets-issued')).toHaveTextContent(
      '2 枚',
    );
    expect(server.listRequests(DONATION_ROUTE)).toHaveLength(1);
  });

  test('a walker who leaves during a slow request is told when it completes', async () => {
    const {server} = await openConfirmation();
    const releaseRequests = server.delayRequests(DONATION_ROUTE);
    await pressButton('寄付する');
    await pressButton('戻る');
    await act(async () => releaseRequests());
    expect(await screen.findByText('寄付が完了しました')).toBeOnTheScreen();
  });

  test("a refusal returns to the form with the server's balance", async () => {
    const {server} = await openConfirmation();
    server.state.balance = 50;
    await pressButton('寄付する');
    await pressButton('入力に戻る');
    expect(
      await screen.findByText(/50以下で入力してください/),
    ).toBeOnTheScreen();
  });

  test('an attempt made offline can be abandoned', async () => {
    const phone = await openConfirmation();
    await act(async () => phone.networkMonitor.setOnline(false));
    await pressButton('寄付する');
    await screen.findByText(/通信できませんでした/);
    await pressButton('戻る');
    expect(await findButton('内容を確認する')).toBeEnabled();
  });
});

describe('a pending donation', () => {
  test('leaves the balance unchanged', async () => {
    const phone = await createPendingDonation();
    await phone.restartApp('give');
    expect(await screen.findByTestId('wallet-balance')).toHaveTextContent(
      '350 ポイント',
    );
  });

  test('is not sent again until the walker asks', async () => {
    const phone = await createPendingDonation();
    await phone.restartApp('give');
    await findButton('送り直して確かめる');
    expect(phone.server.listRequests(DONATION_ROUTE)).toHaveLength(1);
  });

  test('replaces the amount form', async () => {
    await createPendingDonation();
    await pressButton('入力に戻る');
    expect(await findButton('送り直して確かめる')).toBeOnTheScreen();
    expect(screen.queryByLabelText('寄付するポイント')).toBeNull();
  });

  test('blocks a new entry', async () => {
    const phone = await createPendingDonation({tickets: 1});
    await phone.restartApp(`rewards/${FAKE_REWARD.id}`);
    await pressButton('この賞品に応募する');
    expect(await findButton('内容を確認する')).toBeDisabled();
  });

  test('shows why the server refused it', async () => {
    const phone = await createPendingDonation();
    phone.server.state.schools = [];
    await phone.restartApp('give');
    await pressButton('送り直して確かめる');
    expect(
      await screen.findByText(/寄付の受付を終了しました/),
    ).toBeOnTheScreen();
  });
});
