import type {Dispatch} from '@michikusa/core/contract/staff/draws';
import {useNotify, useRefresh} from 'react-admin';
import {hasErrorCode} from '../../api/client';
import {prizeApi} from './drawApi';

export function usePrizeDispatch() {
  const notify = useNotify();
  const refresh = useRefresh();
  return async (body: Dispatch) => {
    await prizeApi.dispatch({body}).catch((error: unknown) => {
      // This refusal means that the list is out of date.
      if (hasErrorCode(error, 'prize_not_claimed')) {
        refresh();
      }
      throw error;
    });
    refresh();
    notify('prizes.dispatchRecorded');
  };
}
