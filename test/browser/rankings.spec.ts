import {computeRankings} from '../../server/src/modules/rankings/computeRankings';
import {insertWalkersWithSteps, syncToday} from '../support/rankingRecords';
import {expect, test} from './support/browserTest';

async function openRanking({server, phone, walker}, rivals) {
  await insertWalkersWithSteps(server, rivals);
  await syncToday(server, walker, 8000);
  await computeRankings(server.context);
  await phone.launch({walker, path: 'ranking'});
}

const RIVAL = {nickname: 'かもめ', steps: 9000};

test("the walker's own rank is pinned above each list", async ({
  server,
  phone,
  page,
  walker,
}) => {
  await openRanking(
    {server, phone, walker},
    Array(120).fill({birthYear: 1990, steps: 9000}),
  );
  await expect(page.getByTestId('standing')).toContainText('121位 121人中');
  await expect(phone.getText('あと1,000歩で順位が上がります')).toBeVisible();
  await expect(phone.getText('2026年10月14日 12:00に集計')).toBeVisible();

  await phone.openTab('年代');
  await expect(page.getByTestId('standing')).toContainText('（70代）1位 1人中');
});

test('the switch hides the nickname at once', async ({
  server,
  phone,
  page,
  walker,
}) => {
  await openRanking({server, phone, walker}, [RIVAL]);
  await page.getByRole('switch', {name: '名前を出さずに参加'}).click();
  await expect(
    page.getByLabel('2位 名前は非公開 8,000歩 あなた'),
  ).toBeVisible();
});

test('a name can be reported from its row', async ({server, phone, walker}) => {
  await openRanking({server, phone, walker}, [RIVAL]);
  await phone.pressButton('1位 かもめ 9,000歩');
  await phone.pressButton('この名前を報告する');
  await expect
    .poll(() =>
      server.db.selectFrom('nameReports').select('reportedName').execute(),
    )
    .toEqual([{reportedName: 'かもめ'}]);
});

test("an offline phone does not show last week's list in a new week", async ({
  server,
  phone,
  walker,
}) => {
  await openRanking({server, phone, walker}, [RIVAL]);
  await expect(phone.getText('かもめ')).toBeVisible();
  await phone.setState({network: 'offline'});
  await phone.setClock('2026-10-19T00:00:30+09:00');
  await expect(phone.getText('読み込めませんでした')).toBeVisible();
  await expect(phone.getText('かもめ')).toBeHidden();
});

test("the list's cells are contiguous, so that every scroll offset maps to a row", async ({
  server,
  phone,
  walker,
}) => {
  await openRanking({server, phone, walker}, [RIVAL]);
  const gap = await phone
    .getButton(/かもめ/)
    .evaluate(
      ({parentElement: cell}) =>
        cell.nextElementSibling.getBoundingClientRect().top -
        cell.getBoundingClientRect().bottom,
    );
  expect(gap).toBe(0);
});
