import {
  adjustmentSchema,
  type WalkerDetail,
} from '@michikusa/core/contract/staff/helpDesk';
import {useTranslate} from 'react-admin';
import {FormButton, PRIMARY_BUTTON_PROPS} from '../../../forms/actionButtons';
import {NumericInput} from '../../../forms/NumericInput';
import {useFormatters} from '../../../i18n/useFormatters';
import {walkerApi} from '../helpDeskApi';
import {ReasonInput} from './ReasonInput';

export function AdjustmentButton({walker}: {walker: WalkerDetail}) {
  const translate = useTranslate();
  const {formatAmount} = useFormatters();
  return (
    <FormButton
      title="helpDesk.adjustment.title"
      description={translate('helpDesk.adjustment.description', {
        balance: formatAmount(walker.points.balance),
      })}
      submitLabel="helpDesk.adjustment.submit"
      buttonProps={PRIMARY_BUTTON_PROPS}
      schema={adjustmentSchema}
      onSubmit={body => walkerApi.adjustPoints({params: {id: walker.id}, body})}
    >
      <NumericInput
        source="amount"
        label="helpDesk.adjustment.amount"
        helperText="helpDesk.adjustment.amountHint"
        autoFocus
        isRequired
      />
      <ReasonInput />
    </FormButton>
  );
}
