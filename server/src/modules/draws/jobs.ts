import type {JobDefinition} from '../../jobs/job';
import {eraseExpiredAddresses} from './eraseAddresses';
import {notifyWinnerJob} from './notifyWinner';
import {reassignPrizes} from './reassignPrizes';

export const DRAW_JOBS: JobDefinition[] = [
  notifyWinnerJob,
  // 09:00 to 20:00 JST, so that no alternate gets an SMS at night.
  {name: 'reassign_prizes', schedule: '0 0-11 * * *', run: reassignPrizes},
  {
    name: 'erase_prize_addresses',
    schedule: '30 * * * *',
    run: eraseExpiredAddresses,
  },
];
