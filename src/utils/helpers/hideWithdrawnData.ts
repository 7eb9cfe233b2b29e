import type {UseQueryResult} from '@tanstack/react-query';
import {getErrorCode} from '../../services/apiErrors';

/** Drops the cached copy of content that staff have withdrawn, so that the screen says it is gone. */
export function hideWithdrawnData<Data>(query: UseQueryResult<Data>) {
  const {data, dataUpdatedAt, error, isFetching, refetch} = query;
  const isWithdrawn = getErrorCode(error) === 'not_found';
  return {
    data: isWithdrawn ? undefined : data,
    dataUpdatedAt,
    error,
    isFetching,
    refetch,
  };
}
