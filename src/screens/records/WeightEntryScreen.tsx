import {zodResolver} from '@hookform/resolvers/zod';
import {
  calculateBmi,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
} from '@michikusa/core/rules/body';
import {addDays} from '@michikusa/core/rules/calendar';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {Banner} from '../../components/feedback/Banner';
import {ScreenErrorBanner} from '../../components/feedback/ScreenErrorBanner';
import {announceSuccess} from '../../components/feedback/toast';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {FieldFrame} from '../../components/form/FieldFrame';
import {FormField} from '../../components/form/FormField';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {WeightChange} from '../../services/sync/queue';
import {useDateFormat} from '../../utils/hooks/common/useDateFormat';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {useToday} from '../../utils/hooks/common/useToday';
import {useWeightChange} from '../../utils/hooks/weight/useWeightChange';
import {useWeightLog} from '../../utils/hooks/weight/useWeightLog';
import {weightFormSchema} from '../../utils/validation/weightForm';
import {FigureRow} from './components/FigureRow';

const MAX_BACKDATING_DAYS = 365;

function BmiCard({
  weightText,
  heightCm,
}: {
  weightText: string;
  heightCm: number;
}) {
  const {t} = useTranslation();
  const weightKg = weightFormSchema.shape.weightKg.safeParse(weightText).data;
  const value = weightKg ? calculateBmi(weightKg, heightCm).toFixed(1) : '—';
  return (
    <Card className="gap-1">
      <FigureRow figures={[{label: t('records.weight.bmi'), value}]} />
      <AppText variant="caption" tone="secondary">
        {t('records.weight.bmiNote', {heightCm})}
      </AppText>
    </Card>
  );
}

export function WeightEntryScreen({route}: ScreenProps<'WeightEntry'>) {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const navigation = useAppNavigation();
  const {DatePicker} = useRuntime();
  const {formatDate} = useDateFormat();
  const today = useToday();
  const {entries, heightCm} = useWeightLog();
  const weightChange = useWeightChange();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const editedDate = route.params?.date;
  const findWeightText = (date: string | undefined) =>
    entries.find(entry => entry.date === date)?.weightKg.toFixed(1);
  const {control, formState, handleSubmit, setValue, watch} = useForm({
    resolver: zodResolver(weightFormSchema),
    defaultValues: {
      date: editedDate ?? today,
      weightKg: findWeightText(editedDate) ?? '',
    },
  });
  const date = watch('date');
  const replacedWeight = findWeightText(date);

  function saveChange(change: WeightChange) {
    const outcome = change.weightKg === null ? 'deleted' : 'saved';
    weightChange.mutate(change, {
      onSuccess() {
        announceSuccess(t(`records.weight.${outcome}`));
        setIsConfirmingDeletion(false);
        navigation.popTo('Weight');
      },
    });
  }

  return (
    <Screen
      hue="sky"
      header={
        <InnerHeader
          title={t(editedDate ? 'records.weight.edit' : 'records.weight.add')}
        />
      }
      scrollRef={scrollRef}
      footer={
        <PillButton
          label={t('common.save')}
          isBusy={weightChange.isPending}
          onPress={handleSubmit(saveChange)}
        />
      }
    >
      {editedDate ? (
        <AppText variant="title">{formatDate(editedDate)}</AppText>
      ) : (
        <FieldFrame label={t('records.weight.date')}>
          <DatePicker
            accessibilityLabel={t('records.weight.date')}
            value={date}
            minimumDate={addDays(today, -MAX_BACKDATING_DAYS)}
            maximumDate={today}
            onChange={newDate => setValue('date', newDate)}
          />
        </FieldFrame>
      )}
      <FormField
        control={control}
        name="weightKg"
        label={t('records.weight.label')}
        hint={t('records.weight.privacy')}
        invalidMessage={t('records.weight.invalid', {
          min: MIN_WEIGHT_KG.toFixed(1),
          max: MAX_WEIGHT_KG.toFixed(1),
        })}
        unit={t('records.weight.unit')}
        inputMode="decimal"
      />
      <ScreenErrorBanner error={weightChange.error} scrollRef={scrollRef} />
      {!editedDate && replacedWeight !== undefined && weightChange.isIdle && (
        <Banner
          message={t('records.weight.replaces', {weight: replacedWeight})}
        />
      )}
      {heightCm !== undefined && (
        <BmiCard weightText={watch('weightKg')} heightCm={heightCm} />
      )}
      {editedDate !== undefined && (
        <PillButton
          variant="outline"
          icon={Trash}
          label={t('records.weight.delete.action')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        title={t('records.weight.delete.title')}
        message={t('records.weight.delete.message', {date: formatDate(date)})}
        confirmLabel={t('records.weight.delete.confirm')}
        isDestructive
        isBusy={weightChange.isPending}
        error={weightChange.error}
        onConfirm={() => saveChange({date, weightKg: null})}
        onClose={() => setIsConfirmingDeletion(false)}
      />
      <DiscardGuard isDirty={formState.isDirty} />
    </Screen>
  );
}
