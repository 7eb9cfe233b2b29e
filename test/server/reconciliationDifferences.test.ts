import {expect} from 'vitest';
import {runDraw} from '../support/drawRecords';
import {
  corruptData,
  createActiveWalker,
  listDifferences,
} from '../support/reconciliationRecords';
import {test} from '../support/serverTest';
import {settleYear} from '../support/settlementRecords';

async function listDifferencesAfter(server, statement) {
  await corruptData(server, statement);
  const differences = await listDifferences(server);
  return differences.map(
    ({kind, expected, actual}) => `${kind} ${expected} ${actual}`,
  );
}

/** Each case: its name, the corrupting statement, and each difference's kind, expected value and actual value. */
const OPEN_YEAR_CASES = [
  [
    'a step award posted twice',
    `select post_ledger_entries(id, 2026, array[row('steps', 'again', 10, '2026-10-14', null)::ledger_posting], created_at, false) from walkers`,
    ['balance 57 67', 'steps 20 30'],
  ],
  [
    'a day that earned nothing',
    `insert into daily_steps select id, '2026-10-12', 5000, created_at from walkers`,
    ['balance 67 57', 'steps 10 0'],
  ],
  [
    'a balance that is not the sum of its entries',
    'update point_balances set balance = 58',
    ['balance 57 58'],
  ],
  ['a missing balance', 'delete from point_balances', ['balance 57 0']],
  [
    'a correction that took back too little',
    'update step_corrections set steps = 0',
    ['adjustment -20 -15', 'balance 52 57'],
  ],
  [
    'an adjustment with no source',
    'delete from point_adjustments',
    ['adjustment 0 7', 'balance 50 57'],
  ],
  [
    'a course awarded with a checkpoint missing',
    `update course_runs set passed_indexes = '{0,1}'`,
    ['balance 27 57', 'realCourse 0 30'],
  ],
  [
    'a virtual course awarded short of its length',
    'update course_runs set final_progress_m = 4999',
    ['balance 7 57', 'virtualCourse 0 50'],
  ],
  [
    'wrong amounts in the ledger',
    `update ledger_entries set amount = amount + 1 where kind in ('event', 'share', 'survey', 'welcome') or label = 'さくら橋'`,
    [
      'event 40 41',
      'share 20 21',
      'stamp 5 6',
      'survey 20 21',
      'welcome 100 101',
    ],
  ],
  [
    'a donation with no ledger entry',
    `delete from ledger_entries where kind = 'donation'`,
    ['donation -250 0'],
  ],
  [
    'a lost donation',
    'delete from donations',
    [
      'schoolPoints 0 250',
      'schoolSupporters 0 1',
      'balance 307 57',
      'donation 0 -250',
      'ticketBalance 0 -1',
    ],
  ],
  [
    'points expired before the year ended',
    `select post_ledger_entries(id, 2026, array[row('expiry', 'early', -57, '2026-10-14', null)::ledger_posting], created_at, true) from walkers`,
    ['balance 57 0', 'expiry 0 -57'],
  ],
  [
    'an extra ticket',
    'update donations set tickets_issued = 3',
    ['donationTickets 2 3', 'ticketBalance 1 2'],
  ],
  [
    'an extra chance in a draw',
    'update reward_entrants set tickets = 2',
    ['entryTickets 1 2', 'ticketBalance 1 0'],
  ],
  [
    'a cancellation that returned no tickets',
    'update rewards set cancelled_at = draw_at',
    ['entryTickets 0 1', 'ticketBalance 2 1'],
  ],
  [
    'more tickets entered than issued',
    'update reward_entrants set tickets = 3; update reward_entries set tickets = 3',
    ['ticketBalance 0 -1'],
  ],
  [
    'a wrong count of entrants',
    'update rewards set entrant_count = 2',
    ['entrantCount 1 2'],
  ],
  [
    'wrong running totals',
    'update donation_total_shards set points = 249, supporter_count = 2',
    ['schoolPoints 250 249', 'schoolSupporters 1 2'],
  ],
];

const SETTLED_YEAR_CASES = [
  [
    'a balance that the expiry job skipped',
    `delete from ledger_entries where kind = 'expiry'; update point_balances set balance = 57`,
    ['balance 0 57', 'expiry -57 0'],
  ],
  [
    'a draw over other tickets than were entered',
    'update draws set ticket_count = 5',
    ['drawTickets 1 5'],
  ],
  [
    'a wrong settlement line',
    'update settlement_lines set points = 260, yen = 26',
    ['settlementPoints 250 260', 'settlementYen 25 26'],
  ],
  [
    'a missing settlement line',
    'delete from settlement_lines',
    ['settlementPoints 250 0', 'settlementYen 25 0'],
  ],
  [
    'wrong settlement totals',
    'update settlements set total_points = 1, total_yen = 2, undesignated_points = 3',
    [
      'settlementTotalPoints 250 1',
      'settlementTotalYen 25 2',
      'settlementPoints 0 3',
    ],
  ],
];

test.for(OPEN_YEAR_CASES)(
  'reports %s',
  async ([, statement, expected], {server}) => {
    await createActiveWalker(server);
    expect(await listDifferencesAfter(server, statement)).toEqual(expected);
  },
);

test.for(SETTLED_YEAR_CASES)(
  'reports %s',
  async ([, statement, expected], {server}) => {
    const {reward} = await createActiveWalker(server);
    await settleYear(server);
    await runDraw(server, reward);
    expect(await listDifferencesAfter(server, statement)).toEqual(expected);
  },
);
