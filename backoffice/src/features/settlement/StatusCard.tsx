import type {Settlement} from '@michikusa/core/contract/staff/settlement';
import {Alert, Button, Typography} from '@mui/material';
import {useState} from 'react';
import {useNotify, useTranslate} from 'react-admin';
import {queryClient} from '../../api/queryClient';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {SectionCard} from '../../components/SectionCard';
import {useFormatters} from '../../i18n/useFormatters';
import {SETTLEMENT_QUERY_KEY, settlementApi} from './settlementApi';
import {useAmountFormatters} from './useAmountFormatters';

export function StatusCard({settlement}: {settlement: Settlement}) {
  const translate = useTranslate();
  const notify = useNotify();
  const {formatDateTime} = useFormatters();
  const {formatYen} = useAmountFormatters();
  // A copy, so that figures refetched behind the dialog cannot be approved unseen.
  const [reviewed, setReviewed] = useState<Settlement | null>(null);
  const {status, approval, budgetYen} = settlement;

  async function approveSettlement({fiscalYear, previewHash}: Settlement) {
    await settlementApi
      .approveSettlement({params: {fiscalYear}, body: {previewHash}})
      .finally(() =>
        queryClient.invalidateQueries({queryKey: [SETTLEMENT_QUERY_KEY]}),
      );
    notify('settlement.approval.done');
  }

  return (
    <>
      <SectionCard
        title={`settlement.statuses.${status}.title`}
        description={translate(`settlement.statuses.${status}.description`, {
          name: approval?.staffName,
          time: approval && formatDateTime(approval.approvedAt),
        })}
        actions={
          status === 'ready' && (
            <Button
              variant="contained"
              disabled={budgetYen === null}
              onClick={() => setReviewed(settlement)}
            >
              {translate('settlement.approval.open')}
            </Button>
          )
        }
      >
        {budgetYen === null && (
          <Alert severity="warning">{translate('settlement.noBudget')}</Alert>
        )}
      </SectionCard>
      {reviewed && (
        <ConfirmDialog
          title={translate('settlement.approval.title', {
            fiscalYear: reviewed.fiscalYear,
          })}
          message="settlement.approval.message"
          confirmLabel="settlement.approval.confirm"
          onConfirm={() => approveSettlement(reviewed)}
          onClose={() => setReviewed(null)}
        >
          <Typography variant="h2" component="p">
            {translate('settlement.approval.summary', {
              smart_count: reviewed.lines.length,
              total: formatYen(reviewed.totalYen),
            })}
          </Typography>
        </ConfirmDialog>
      )}
    </>
  );
}
