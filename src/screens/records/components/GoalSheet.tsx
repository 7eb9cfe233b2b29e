import {zodResolver} from '@hookform/resolvers/zod';
import {MAX_DAILY_GOAL, MIN_DAILY_GOAL} from '@michikusa/core/rules/steps';
import {parseTypedInteger} from '@michikusa/core/rules/typedText';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {announceSuccess} from '../../../components/feedback/toast';
import {ChoiceGroup} from '../../../components/form/ChoiceGroup';
import {FormField} from '../../../components/form/FormField';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {formatInteger} from '../../../utils/helpers/numbers';
import {usePreferencesUpdate} from '../../../utils/hooks/profile/usePreferencesUpdate';
import {goalFormSchema} from '../../../utils/validation/goalForm';

const SUGGESTED_GOALS = [4000, 6000, 8000, 10_000];

interface GoalSheetProps {
  /** Undefined leaves the field empty. */
  dailyGoal: number | undefined;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function GoalSheet({dailyGoal, onClose}: GoalSheetProps) {
  const {t} = useTranslation();
  const update = usePreferencesUpdate();
  const {control, handleSubmit, setValue, watch} = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: {dailyGoal: String(dailyGoal ?? '')},
  });

  const saveGoal = handleSubmit(preferences =>
    update.mutate(preferences, {
      onSuccess() {
        announceSuccess(t('records.goal.saved', preferences));
        onClose();
      },
    }),
  );

  return (
    <ConfirmSheet
      isOpen
      title={t('records.goal.change')}
      message={t('records.goal.message')}
      confirmLabel={t('common.save')}
      isBusy={update.isPending}
      error={update.error}
      onConfirm={saveGoal}
      onClose={onClose}
    >
      <ChoiceGroup
        isCompact
        accessibilityLabel={t('records.goal.suggestions')}
        choices={SUGGESTED_GOALS.map(value => ({
          value,
          label: formatInteger(value),
        }))}
        selectedValue={parseTypedInteger(watch('dailyGoal'))}
        onSelect={value =>
          setValue('dailyGoal', String(value), {shouldValidate: true})
        }
      />
      <FormField
        control={control}
        name="dailyGoal"
        label={t('records.goal.label')}
        invalidMessage={t('records.goal.invalid', {
          min: MIN_DAILY_GOAL,
          max: MAX_DAILY_GOAL,
        })}
        unit={t('common.units.steps')}
        inputMode="numeric"
      />
    </ConfirmSheet>
  );
}
