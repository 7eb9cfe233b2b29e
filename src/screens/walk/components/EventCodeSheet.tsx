import {zodResolver} from '@hookform/resolvers/zod';
import {
  eventCodeRequestSchema,
  type JoinResult,
} from '@michikusa/core/contract/events';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../../components/form/FormField';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {getErrorCode} from '../../../services/apiErrors';
import {useEventCodeEntry} from '../../../utils/hooks/events/useEventCodeEntry';

interface EventCodeSheetProps {
  eventId: string;
  isOpen: boolean;
  onJoined: (result: JoinResult) => void;
  onClose: () => void;
}

function isWrongCode(error: Error | null): boolean {
  return getErrorCode(error) === 'wrong_event_code';
}

export function EventCodeSheet({
  eventId,
  onJoined,
  ...sheetProps
}: EventCodeSheetProps) {
  const {t} = useTranslation();
  const codeEntry = useEventCodeEntry(eventId);
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(eventCodeRequestSchema),
    defaultValues: {code: ''},
  });

  const submitCode = handleSubmit(({code}) =>
    codeEntry.mutate(code, {
      onSuccess: onJoined,
      onError: error =>
        isWrongCode(error) && setError('code', {type: 'server'}),
    }),
  );

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('walk.events.code.title')}
      message={t('walk.events.code.message')}
      confirmLabel={t('walk.events.code.confirm')}
      isBusy={codeEntry.isPending}
      error={isWrongCode(codeEntry.error) ? null : codeEntry.error}
      onConfirm={submitCode}
    >
      <FormField
        control={control}
        name="code"
        label={t('walk.events.code.label')}
        invalidMessage={t(
          formState.errors.code?.type === 'server'
            ? 'errors.wrong_event_code'
            : 'walk.events.code.invalid',
        )}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitCode()}
      />
    </ConfirmSheet>
  );
}
