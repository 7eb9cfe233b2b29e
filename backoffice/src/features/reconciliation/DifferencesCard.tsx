import {
  MAX_STORED_DIFFERENCES,
  type Difference,
  type LatestResult,
} from '@michikusa/core/contract/staff/reconciliation';
import {useTranslate} from 'react-admin';
import {PlainTable, type PlainColumn} from '../../components/PlainTable';
import {EmptyState, QueryState} from '../../components/QueryState';
import {SectionCard} from '../../components/SectionCard';
import {useFormatters} from '../../i18n/useFormatters';
import {WalkerLink} from '../helpDesk/walkerLabels';
import {useDifferences} from './reconciliationQueries';

const SHORT_ID_LENGTH = 8;

function useColumns(): PlainColumn<Difference>[] {
  const translate = useTranslate();
  const {formatAmount} = useFormatters();
  return [
    {
      label: 'reconciliation.columns.kind',
      render: ({kind}) => translate(`reconciliation.kinds.${kind}`),
    },
    {
      label: 'reconciliation.columns.walker',
      render: ({walkerId}) =>
        walkerId && (
          <WalkerLink
            id={walkerId}
            nickname={walkerId.slice(0, SHORT_ID_LENGTH)}
          />
        ),
    },
    {
      label: 'reconciliation.columns.fiscalYear',
      render: ({fiscalYear}) => fiscalYear,
    },
    {
      label: 'reconciliation.columns.reference',
      render: ({reference}) => reference,
    },
    {
      label: 'reconciliation.columns.expected',
      align: 'right',
      render: ({expected}) => formatAmount(expected),
    },
    {
      label: 'reconciliation.columns.actual',
      align: 'right',
      render: ({actual}) => formatAmount(actual),
    },
  ];
}

export function DifferencesCard({result}: {result: LatestResult}) {
  const translate = useTranslate();
  const columns = useColumns();
  const query = useDifferences(result.finishedAt);
  const isTruncated = result.differenceCount > MAX_STORED_DIFFERENCES;
  return (
    <SectionCard
      title={
        isTruncated
          ? translate('reconciliation.firstDifferences', {
              count: MAX_STORED_DIFFERENCES,
            })
          : 'reconciliation.differences'
      }
      description="reconciliation.advice"
    >
      <QueryState query={query}>
        {({differences}) =>
          differences.length > 0 ? (
            <PlainTable
              label="reconciliation.differences"
              columns={columns}
              rows={differences}
            />
          ) : (
            <EmptyState message="reconciliation.accountsDeleted" />
          )
        }
      </QueryState>
    </SectionCard>
  );
}
