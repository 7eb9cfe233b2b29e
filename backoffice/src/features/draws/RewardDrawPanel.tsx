import type {RewardDetail} from '@michikusa/core/contract/staff/rewards';
import {Button} from '@mui/material';
import {useRecordContext, useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {SectionCard} from '../../components/SectionCard';
import {DrawStatusChip} from './statusChips';

export function RewardDrawPanel() {
  const translate = useTranslate();
  const reward = useRecordContext<RewardDetail>();
  if (reward?.status !== 'published') {
    return null;
  }
  return (
    <SectionCard
      title="draws.panelTitle"
      actions={
        <>
          <DrawStatusChip status={reward.drawStatus} />
          <Button
            variant="outlined"
            component={Link}
            to={`/draws/${reward.id}/show`}
          >
            {translate('draws.open')}
          </Button>
        </>
      }
    />
  );
}
