import {screen} from '@testing-library/react-native';
import {TAB_ROLE} from '../../src/constants/accessibility';
import {addLedgerEntry} from '../fakes/api/stateChanges';
import {
  createSignedInPhone,
  launchSignedInApp,
  pressButton,
  pressControl,
} from './support/testPhone';

test('the wallet shows 0 for a balance whose fiscal year has ended', async () => {
  const phone = await createSignedInPhone({balance: 120});
  phone.clock.setTime('2027-04-01T00:00:00+09:00');
  await phone.launchApp('give');
  expect(await screen.findByTestId('wallet-balance')).toHaveTextContent(
    '0 ポイント',
  );
});

test('an empty wallet leads to the earning guide', async () => {
  await launchSignedInApp('give');
  await pressButton('ポイントのため方を見る');
  expect(await screen.findByText('1日に最大20ポイント')).toBeOnTheScreen();
});

test("the ledger shows an adjustment's reason", async () => {
  const phone = await createSignedInPhone({balance: 20});
  addLedgerEntry(phone.server.state, {
    kind: 'adjustment',
    amount: -15,
    label: '歩数の訂正',
  });
  await phone.launchApp('points');
  expect(await screen.findByText('歩数の訂正')).toBeOnTheScreen();
  expect(screen.getByText('−15pt')).toBeOnTheScreen();
});

test('a ledger filter without entries has its own message', async () => {
  await launchSignedInApp('points');
  await pressControl(TAB_ROLE, '期限切れ');
  expect(
    await screen.findByText('期限切れになったポイントはありません。'),
  ).toBeOnTheScreen();
});

test('a ledger page that fails to load can be requested again', async () => {
  const phone = await createSignedInPhone();
  for (let index = 0; index <= 30; index++) {
    addLedgerEntry(phone.server.state, {
      kind: 'stamp',
      amount: 1,
      label: `スポット${index}`,
    });
  }
  await phone.launchApp('points');
  await screen.findByText('スポット30');
  phone.server.failRequests('points.listLedgerEntries');
  await pressButton('続きを見る');
  await screen.findByText(/通信できませんでした/);
  phone.server.clearConditions();
  await pressButton('続きを見る');
  expect(await screen.findByText('スポット0')).toBeOnTheScreen();
});

test("the earning guide's step row leads to Home", async () => {
  await launchSignedInApp('how-to-earn');
  await pressButton(/毎日歩く/);
  expect(await screen.findByTestId('home-balance')).toBeOnTheScreen();
});
