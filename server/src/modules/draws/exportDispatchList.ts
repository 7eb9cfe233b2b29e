import type {Language} from '@michikusa/core/contract/fields';
import type {PrizeFilter} from '@michikusa/core/contract/staff/draws';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../context';
import type {CsvExport} from '../../http/sendCsv';
import {auditPrizes} from './auditPrizes';
import {DELIVERY_COLUMNS, selectPrizes} from './prizeQueries';
import {selectMatchingPrizes} from './staffPrizeQueries';

const CSV_HEADERS = {
  ja: ['賞品', '応募番号', '氏名', '郵便番号', '住所', '電話番号'],
  en: ['Prize', 'Entry number', 'Name', 'Postal code', 'Address', 'Phone'],
};

/**
 * The claimed prizes of walkers who are not suspended. Locks their addresses,
 * so that no winner changes one after its label is printed.
 */
export function exportDispatchList(
  {db, clock}: ServerContext,
  staffId: string,
  {language, ...filter}: PrizeFilter & {language: Language},
): Promise<CsvExport> {
  return db.transaction().execute(async trx => {
    const now = clock.now();
    const prizes = await selectMatchingPrizes(
      trx,
      {...filter, status: 'claimed'},
      now,
    )
      .where('suspendedAt', 'is', null)
      .where('address', 'is not', null)
      .orderBy('prizes.id')
      .forNoKeyUpdate('prizes')
      .execute();
    const ids = prizes.map(prize => prize.id);
    await trx
      .updateTable('prizes')
      .set({isAddressLocked: true, isAddressDisclosed: true})
      .where(eb => eb('id', '=', eb.fn.any(eb.val(ids))))
      .execute();
    await auditPrizes(trx, {staffId, action: 'prizes.export'}, ids, now);
    // Read after locking, to include a correction that committed during the wait.
    const labels = await selectPrizes(trx)
      .select(['title', 'prizes.entryNumber', ...DELIVERY_COLUMNS])
      .where(eb => eb('prizeId', '=', eb.fn.any(eb.val(ids))))
      .orderBy('title')
      .orderBy('prizes.entryNumber')
      .execute();
    return {
      fileName: `dispatch-list-${toJapanDate(now)}.csv`,
      header: CSV_HEADERS[language],
      rows: labels.map(label => [
        label.title,
        label.entryNumber,
        ...DELIVERY_COLUMNS.map(column => label[column]),
      ]),
    };
  });
}
