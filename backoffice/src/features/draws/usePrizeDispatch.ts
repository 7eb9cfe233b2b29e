import type {Dispatch} from '@michikusa/core/contract/staff/draws';
import {useNotify, useRefresh} from 'react-admin';
import {prizeApi} from './drawApi';

export function usePrizeDispatch() {
  const notify = useNotify();
  const refresh = useRefresh();
  return async (body: Dispatch) => {
    // A refusal means that the list is out of date, so it is reloaded either way.
    await prizeApi.dispatch({body}).finally(refresh);
    notify('prizes.dispatchRecorded');
  };
}
