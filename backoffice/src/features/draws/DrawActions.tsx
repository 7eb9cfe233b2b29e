import {
  cancellationSchema,
  staffDrawRoutes,
  type DrawDetail,
} from '@michikusa/core/contract/staff/draws';
import {TextInput, useTranslate} from 'react-admin';
import {useHasRole} from '../../auth/session';
import {
  ConfirmButton,
  FormButton,
  PRIMARY_BUTTON_PROPS,
} from '../../forms/actionButtons';
import {useFormatters} from '../../i18n/useFormatters';
import {drawApi} from './drawApi';

export function DrawActions({draw}: {draw: DrawDetail}) {
  const translate = useTranslate();
  const {formatAmount} = useFormatters();
  const canRunDraws = useHasRole(staffDrawRoutes.run.access);
  const {id, title, status} = draw;

  if (!canRunDraws || status === 'drawn' || status === 'cancelled') {
    return null;
  }
  return (
    <>
      <FormButton
        label="draws.cancel"
        title="draws.cancelTitle"
        description={translate('draws.cancelMessage', {
          title,
          tickets: formatAmount(draw.ticketCount),
        })}
        submitLabel="draws.confirmCancel"
        successMessage="draws.cancelled"
        buttonProps={{variant: 'text', size: 'medium', color: 'error'}}
        schema={cancellationSchema}
        onSubmit={body => drawApi.cancel({params: {id}, body})}
      >
        <TextInput
          source="reason"
          label="draws.cancelReason"
          helperText="draws.cancelReasonHint"
          autoFocus
          isRequired
        />
      </FormButton>
      <ConfirmButton
        label="draws.run"
        title="draws.runTitle"
        message={translate('draws.runMessage', {
          title,
          winners: formatAmount(draw.winnerCount),
        })}
        confirmLabel="draws.confirmRun"
        successMessage="draws.drawn"
        buttonProps={{...PRIMARY_BUTTON_PROPS, disabled: status === 'open'}}
        onConfirm={() => drawApi.run({params: {id}})}
      />
    </>
  );
}
