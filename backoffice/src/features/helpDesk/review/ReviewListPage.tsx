import {
  REVIEW_KINDS,
  type ReviewFlag,
} from '@michikusa/core/contract/staff/moderation';
import {Stack} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useTranslate} from 'react-admin';
import {SecondaryText} from '../../../components/textParts';
import {ConfirmButton} from '../../../forms/actionButtons';
import {ChoiceInput} from '../../../forms/ChoiceInput';
import {useFormatters} from '../../../i18n/useFormatters';
import {JapanDateTimeField} from '../../../lists/JapanDateTimeField';
import {ListPage} from '../../../lists/ListPage';
import {TableColumn} from '../../../lists/tableColumns';
import {reviewApi} from '../helpDeskApi';
import {WalkerLink, WalkerStatus} from '../walkerLabels';
import {FlagEvidence} from './FlagEvidence';

const KIND_CHOICES = REVIEW_KINDS.map(id => ({
  id,
  name: `values.reviewKind.${id}`,
}));
const STATUS_CHOICES = [{id: 'reviewed', name: 'helpDesk.review.reviewed'}];

function ReviewFilters() {
  return (
    <>
      <ChoiceInput
        source="status"
        label="helpDesk.status.label"
        choices={STATUS_CHOICES}
        emptyLabel="helpDesk.review.open"
      />
      <ChoiceInput
        source="kind"
        label="auditDetails.reviewKind"
        choices={KIND_CHOICES}
        emptyLabel="common.all"
      />
    </>
  );
}

function ReviewAction({flag}: {flag: ReviewFlag}) {
  const translate = useTranslate();
  const {id, date, nickname, reviewerName} = flag;
  return flag.reviewedAt ? (
    <>
      <JapanDateTimeField source="reviewedAt" />
      <SecondaryText>{reviewerName}</SecondaryText>
    </>
  ) : (
    <ConfirmButton
      label="helpDesk.review.markReviewed"
      message={translate('helpDesk.review.markMessage', {name: nickname})}
      onConfirm={() => reviewApi.markReviewed({params: {id}, body: {date}})}
    />
  );
}

export function ReviewListPage() {
  const translate = useTranslate();
  const {formatDate, formatDateTime} = useFormatters();
  const {data: scan} = useQuery({
    queryKey: ['reviewFlags', 'lastScan'],
    queryFn: () => reviewApi.getLastScan(),
  });
  const description = scan?.scannedAt
    ? translate('helpDesk.review.description', {
        time: formatDateTime(scan.scannedAt),
      })
    : translate('helpDesk.review.notScanned');
  return (
    <ListPage
      title="resources.reviewFlags.name"
      description={description}
      emptyMessage="helpDesk.review.empty"
      sort={{field: 'date', order: 'DESC'}}
      filters={<ReviewFilters />}
    >
      <TableColumn<ReviewFlag>
        label="helpDesk.walker"
        render={flag => (
          <Stack gap={0.5} alignItems="start" minWidth={150}>
            <WalkerLink id={flag.walkerId} nickname={flag.nickname} />
            <WalkerStatus walker={flag} />
          </Stack>
        )}
      />
      <TableColumn<ReviewFlag>
        label="helpDesk.review.evidence"
        render={flag => <FlagEvidence flag={flag} />}
      />
      <TableColumn<ReviewFlag>
        source="date"
        label="helpDesk.review.latestDate"
        render={flag => formatDate(flag.date)}
      />
      <TableColumn<ReviewFlag>
        label="helpDesk.actions"
        render={flag => <ReviewAction flag={flag} />}
      />
    </ListPage>
  );
}
