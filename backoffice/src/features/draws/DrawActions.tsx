import {
  cancellationSchema,
  staffDrawRoutes,
  type DrawDetail,
} from '@michikusa/core/contract/staff/draws';
import {Button} from '@mui/material';
import {useState} from 'react';
import {TextInput, useNotify, useRefresh, useTranslate} from 'react-admin';
import {useHasRole} from '../../auth/session';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {FormDialog} from '../../forms/FormDialog';
import {useFormatters} from '../../i18n/useFormatters';
import {drawApi} from './drawApi';

export function DrawActions({draw}: {draw: DrawDetail}) {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const {formatAmount} = useFormatters();
  const canRunDraws = useHasRole(staffDrawRoutes.run.access);
  const [dialog, setDialog] = useState<'run' | 'cancel' | null>(null);
  const {id, title, status} = draw;

  function reportSuccess(message: string) {
    notify(message);
    refresh();
  }

  if (!canRunDraws || status === 'drawn' || status === 'cancelled') {
    return null;
  }
  return (
    <>
      <Button color="error" onClick={() => setDialog('cancel')}>
        {translate('draws.cancel')}
      </Button>
      <Button
        variant="contained"
        disabled={status === 'open'}
        onClick={() => setDialog('run')}
      >
        {translate('draws.run')}
      </Button>
      {dialog === 'run' && (
        <ConfirmDialog
          title="draws.runTitle"
          message={translate('draws.runMessage', {
            title,
            winners: formatAmount(draw.winnerCount),
          })}
          confirmLabel="draws.confirmRun"
          onConfirm={() =>
            drawApi.run({params: {id}}).then(() => reportSuccess('draws.drawn'))
          }
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'cancel' && (
        <FormDialog
          title="draws.cancelTitle"
          description={translate('draws.cancelMessage', {
            title,
            tickets: formatAmount(draw.ticketCount),
          })}
          schema={cancellationSchema}
          submitLabel="draws.confirmCancel"
          onSubmit={body =>
            drawApi
              .cancel({params: {id}, body})
              .then(() => reportSuccess('draws.cancelled'))
          }
          onClose={() => setDialog(null)}
        >
          <TextInput
            source="reason"
            label="draws.cancelReason"
            helperText="draws.cancelReasonHint"
            autoFocus
            isRequired
          />
        </FormDialog>
      )}
    </>
  );
}
