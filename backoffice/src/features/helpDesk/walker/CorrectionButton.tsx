import {
  correctionSchema,
  type StepDay,
  type WalkerDetail,
} from '@michikusa/core/contract/staff/helpDesk';
import {calculateCorrection} from '@michikusa/core/rules/corrections';
import {Alert} from '@mui/material';
import {useTranslate} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {FormButton} from '../../../forms/actionButtons';
import {NumericInput} from '../../../forms/NumericInput';
import {useFormatters} from '../../../i18n/useFormatters';
import {walkerApi} from '../helpDeskApi';
import {formatPointChange} from './formatPointChange';
import {ReasonInput} from './ReasonInput';

interface CorrectionProps {
  walker: WalkerDetail;
  day: StepDay;
}

function CorrectionPreview({walker, day}: CorrectionProps) {
  const translate = useTranslate();
  const {formatAmount} = useFormatters();
  const {data: steps} = correctionSchema.shape.steps.safeParse(
    useWatch({name: 'steps'}),
  );
  if (steps === undefined) {
    return null;
  }
  const {amount, shortfall, balanceAfter} = calculateCorrection(
    day,
    steps,
    walker.points.balance,
  );
  return (
    <Alert severity="info" role="status" sx={{mb: 1}}>
      {translate('helpDesk.correction.effect', {
        amount: formatPointChange(amount),
        balance: formatAmount(balanceAfter),
      })}
      {shortfall > 0 && (
        <div>
          {translate('helpDesk.correction.shortfall', {points: shortfall})}
        </div>
      )}
      {day.earningStatus !== 'earning' && (
        <div>{translate(`helpDesk.correction.${day.earningStatus}`)}</div>
      )}
    </Alert>
  );
}

export function CorrectionButton({walker, day}: CorrectionProps) {
  const translate = useTranslate();
  const {formatDate} = useFormatters();
  const title = translate('helpDesk.correction.title', {
    date: formatDate(day.date),
  });
  return (
    <FormButton
      title={title}
      label="helpDesk.correction.open"
      description="helpDesk.correction.description"
      submitLabel="helpDesk.correction.submit"
      buttonProps={{'aria-label': title}}
      schema={correctionSchema}
      defaultValues={{date: day.date, steps: day.steps}}
      onSubmit={body => walkerApi.correctSteps({params: {id: walker.id}, body})}
    >
      <NumericInput
        source="steps"
        label="helpDesk.correction.steps"
        autoFocus
        isRequired
      />
      <ReasonInput />
      <CorrectionPreview walker={walker} day={day} />
    </FormButton>
  );
}
