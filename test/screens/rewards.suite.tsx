import {screen} from '@testing-library/react-native';
import {FAKE_PROFILE, FAKE_REWARD} from '../fakes/api/fixtures';
import {
  createSignedInPhone,
  fillField,
  findButton,
  launchSignedInApp,
  pressButton,
  pressControl,
} from './support/testPhone';

function openReward(serverState = {}) {
  return launchSignedInApp(`rewards/${FAKE_REWARD.id}`, {
    tickets: 3,
    ...serverState,
  });
}

async function openEntryForm(serverState = {}) {
  const phone = await openReward(serverState);
  await pressButton('この賞品に応募する');
  return phone;
}

describe('the list', () => {
  test('says that tickets keep when there are no rewards', async () => {
    await launchSignedInApp('rewards', {rewards: []});
    expect(
      await screen.findByText(/応募券に期限はありません/),
    ).toBeOnTheScreen();
  });

  test('recovers from a failed load on retry', async () => {
    const phone = await createSignedInPhone();
    phone.server.failRequests('rewards.listRewards');
    await phone.launchApp('rewards');
    await screen.findByText('読み込めませんでした');
    phone.server.clearConditions();
    await pressButton('もう一度試す');
    expect(await screen.findByText(FAKE_REWARD.title)).toBeOnTheScreen();
  });

  test('shows draw times in Japan time', async () => {
    await launchSignedInApp('rewards');
    expect(
      await screen.findByText('抽選 2026年12月1日 12:00'),
    ).toBeOnTheScreen();
  });
});

describe('a reward', () => {
  test('names the city as sponsor, and not Apple or Google', async () => {
    await openReward();
    expect(await screen.findByText('テスト市')).toBeOnTheScreen();
    expect(
      screen.getByText(/AppleおよびGoogle.*関与していません/),
    ).toBeOnTheScreen();
  });

  test('shows the whole seed hash', async () => {
    await openReward();
    expect(await screen.findByTestId('seed-hash')).toHaveTextContent(
      FAKE_REWARD.seedHash,
      {normalizer: text => text.replace(/ /g, '')},
    );
  });

  test.each([
    [
      'under 18',
      {profile: {...FAKE_PROFILE, birthYear: 2009}},
      '応募できるのは18歳以上の方です',
    ],
    [
      'with no affiliation',
      {profile: {...FAKE_PROFILE, affiliation: 'none'}},
      '応募できるのは市内に在住・在勤・在学の方です',
    ],
    ['with no tickets', {tickets: 0}, 'お手元に応募券がありません'],
  ])(
    'blocks a walker %s and says why',
    async (_name, serverState, expectedText) => {
      await openReward(serverState);
      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(await findButton('この賞品に応募する')).toBeDisabled();
    },
  );

  test('says how many more points would give a first ticket', async () => {
    await openReward({tickets: 0, balance: 70});
    expect(await screen.findByText(/あと30ポイント/)).toBeOnTheScreen();
  });

  test('leads to a donation when the balance would give a first ticket', async () => {
    await openReward({tickets: 0, balance: 100});
    await pressButton('ポイントを寄付する');
    expect(await screen.findByText('寄付先を選ぶ')).toBeOnTheScreen();
  });

  test('leads a walker with no affiliation to the profile', async () => {
    await openReward({profile: {...FAKE_PROFILE, affiliation: 'none'}});
    await pressButton('プロフィールを確認する');
    expect(
      await screen.findByDisplayValue(FAKE_PROFILE.nickname),
    ).toBeOnTheScreen();
  });

  test('offers no entry once it has closed', async () => {
    await openReward({rewards: [{...FAKE_REWARD, status: 'closed'}]});
    expect(await screen.findByText('応募を締め切りました')).toBeOnTheScreen();
    expect(screen.queryByText('この賞品に応募する')).toBeNull();
  });
});

describe('an entry', () => {
  test('spends the chosen tickets', async () => {
    await openEntryForm();
    await pressControl('radio', '2枚');
    await pressButton('内容を確認する');
    await pressButton('応募する');
    expect(
      await screen.findByText(/応募券2枚で応募しました/),
    ).toBeOnTheScreen();
  });

  test('cannot exceed the tickets held', async () => {
    await openEntryForm();
    await fillField('使う応募券', '4');
    expect(await screen.findByRole('alert')).toHaveTextContent(/1から3まで/);
    expect(await findButton('内容を確認する')).toBeDisabled();
  });

  test('at exactly 18 is accepted only with the age confirmation', async () => {
    await openEntryForm({profile: {...FAKE_PROFILE, birthYear: 2008}});
    expect(await findButton('内容を確認する')).toBeDisabled();
    await pressControl('checkbox', /18歳以上です/);
    await pressButton('内容を確認する');
    await pressButton('応募する');
    expect(await screen.findByText('抽選をお楽しみに')).toBeOnTheScreen();
  });

  test('is refused when the reward closes before it is sent', async () => {
    const {server} = await openEntryForm();
    await pressButton('内容を確認する');
    server.state.rewards = [{...FAKE_REWARD, status: 'closed'}];
    await pressButton('応募する');
    expect(
      await screen.findByText('この賞品は応募を締め切りました。'),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['pending', '抽選待ち'],
  ['won', '当選'],
  ['lost', '落選'],
  ['refunded', '応募券を返却済み'],
])(
  'my entries show the entry number and the %s result',
  async (result, expectedText) => {
    await launchSignedInApp('entries', {
      entriesByRewardId: {
        [FAKE_REWARD.id]: {entryNumber: 42, tickets: 2, result},
      },
    });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('42番')).toBeOnTheScreen();
  },
);
