import {zodResolver} from '@hookform/resolvers/zod';
import {groupNameSchema} from '@michikusa/core/contract/groups';
import {MAX_GROUP_NAME_LENGTH} from '@michikusa/core/rules/groups';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {DiscardGuard} from '../../../components/form/DiscardGuard';
import {FormField} from '../../../components/form/FormField';
import {InnerHeader} from '../../../components/layout/InnerHeader';
import {Screen} from '../../../components/layout/Screen';

interface GroupNameFormProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  submission: {isPending: boolean; error: Error | null};
  onSubmit: (name: string) => void;
  children?: ReactNode;
}

export function GroupNameForm({
  title,
  submitLabel,
  initialName = '',
  submission,
  onSubmit,
  children,
}: GroupNameFormProps) {
  const {t} = useTranslation();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(groupNameSchema),
    defaultValues: {name: initialName},
  });
  const submitName = handleSubmit(({name}) => onSubmit(name));

  return (
    <Screen
      hue="yellow"
      header={<InnerHeader title={title} />}
      footer={
        <PillButton
          label={submitLabel}
          isBusy={submission.isPending}
          onPress={submitName}
        />
      }
    >
      {children}
      <FormField
        control={control}
        name="name"
        label={t('ranking.name.label')}
        hint={t('ranking.name.hint')}
        invalidMessage={t('ranking.name.invalid', {max: MAX_GROUP_NAME_LENGTH})}
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
      <ErrorBanner error={submission.error} />
      <DiscardGuard isDirty={formState.isDirty} />
    </Screen>
  );
}
