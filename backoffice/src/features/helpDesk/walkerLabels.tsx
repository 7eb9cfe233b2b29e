import type {WalkerSummary} from '@michikusa/core/contract/staff/helpDesk';
import {Link, Stack} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Link as RouterLink} from 'react-router-dom';
import {StatusChip} from '../../components/StatusChip';

export function WalkerLink({
  id,
  nickname,
}: Pick<WalkerSummary, 'id' | 'nickname'>) {
  const translate = useTranslate();
  return (
    <Link component={RouterLink} to={`/walkers/${id}/show`} fontWeight="bold">
      {nickname ?? translate('helpDesk.noProfile')}
    </Link>
  );
}

interface WalkerStatusProps {
  walker: Pick<WalkerSummary, 'isSuspended' | 'isExcludedFromRankings'>;
}

export function WalkerStatus({walker}: WalkerStatusProps) {
  return (
    <Stack direction="row" flexWrap="wrap" gap={0.5}>
      {walker.isSuspended ? (
        <StatusChip label="helpDesk.status.suspended" tone="error" />
      ) : (
        <StatusChip label="helpDesk.status.active" tone="success" />
      )}
      {walker.isExcludedFromRankings && (
        <StatusChip label="helpDesk.status.excluded" tone="warning" />
      )}
    </Stack>
  );
}
