import {gunzipSync} from 'node:zlib';
import {expect, test} from 'vitest';
import {compressDrawRecord} from '../../server/src/modules/draws/compressDrawRecord';
import {
  computeDrawOrder,
  hashEntries,
} from '../../server/src/modules/draws/drawOrder';
import {
  drawRecordSchema,
  findRecordMismatch,
} from '../../server/src/modules/draws/drawRecord';

const REWARD = {
  id: 'reward',
  title: '"温泉" の入浴券',
  drawAt: new Date('2026-10-01T00:00:00Z'),
  winnerCount: 1,
  seed: 'a'.repeat(64),
};

test.for([0, 1, 5000, 10_001])(
  'the record of %i entries passes verification',
  async entryCount => {
    const ticketCounts = Array.from(
      {length: entryCount},
      (_value, index) => (index % 7) + 1,
    );
    const compressedRecord = await compressDrawRecord({
      reward: REWARD,
      drawnAt: REWARD.drawAt,
      ticketCounts,
      entriesHash: hashEntries(ticketCounts),
      order: await computeDrawOrder(REWARD.seed, ticketCounts),
    });
    const record = drawRecordSchema.parse(
      JSON.parse(gunzipSync(compressedRecord)),
    );
    expect(await findRecordMismatch(record)).toBeNull();
  },
);
