import {useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import SearchStatus from 'iconsax-react-nativejs/dist/esm/SearchStatus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getErrorCode} from '../../services/apiErrors';
import {translateError} from '../../utils/helpers/errorMessages';
import {useDateFormat} from '../../utils/hooks/common/useDateFormat';
import {AppText} from '../AppText';
import {PillButton} from '../buttons/PillButton';
import {Banner} from './Banner';
import {BusyDots} from './BusyDots';
import {StateMessage, type StateMessageProps} from './StateMessage';

type QueryState<Data> = {data: Data | undefined; refetch: () => unknown} & Pick<
  UseQueryResult,
  'error' | 'isFetching' | 'dataUpdatedAt'
>;

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  emptyState?: StateMessageProps & {isEmpty: (data: Data) => boolean};
  /** Omit it in a list's header, where the list itself draws the data. */
  children?: (data: Data) => ReactNode;
}

/** Covers a query's loading, failed and empty states, and dates cached data that could not be refreshed. */
export function QueryView<Data>({
  query,
  emptyState,
  children,
}: QueryViewProps<Data>) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const {data, error, isFetching, dataUpdatedAt} = query;
  const queryClient = useQueryClient();

  // An outage also fails the screen's other queries, which have no retry button of their own.
  function retryQueries() {
    query.refetch();
    void queryClient.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: ({state}) => state.status === 'error',
    });
  }

  const retryButton = (
    <PillButton
      variant="outline"
      label={t('common.retry')}
      isBusy={isFetching}
      onPress={retryQueries}
    />
  );

  if (data === undefined && getErrorCode(error) === 'not_found') {
    return (
      <StateMessage
        icon={SearchStatus}
        hue="sky"
        title={t('common.notAvailable')}
        message={translateError(error)}
      />
    );
  }
  if (data === undefined && error) {
    return (
      <StateMessage
        icon={CloudCross}
        hue="orange"
        title={t('common.loadFailed')}
        message={translateError(error)}
      >
        {retryButton}
      </StateMessage>
    );
  }
  if (data === undefined) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className="items-center gap-4 py-16"
      >
        <BusyDots />
        <AppText tone="secondary">{t('common.loading')}</AppText>
      </View>
    );
  }
  return (
    <>
      {error && (
        <Banner
          hue="yellow"
          icon={CloudCross}
          message={t('common.cachedAt', {time: formatDateTime(dataUpdatedAt)})}
        >
          {retryButton}
        </Banner>
      )}
      {emptyState?.isEmpty(data) ? (
        <StateMessage {...emptyState} />
      ) : (
        children?.(data)
      )}
    </>
  );
}
