import {
  RECOVERY_LIFETIME_HOURS,
  recoveryRequestSchema,
} from '@michikusa/core/contract/staff/recoveries';
import {TextInput, useTranslate} from 'react-admin';
import {FormButton} from '../../../forms/actionButtons';
import {recoveryApi} from '../helpDeskApi';
import {SendCodeButton} from './SendCodeButton';

export function RequestRecoveryButton({walkerId}: {walkerId: string}) {
  const translate = useTranslate();
  return (
    <FormButton
      title="helpDesk.recovery.request"
      description={translate('helpDesk.recovery.requestDescription', {
        hours: RECOVERY_LIFETIME_HOURS,
      })}
      submitLabel="helpDesk.recovery.submit"
      schema={recoveryRequestSchema}
      defaultValues={{walkerId}}
      onSubmit={body => recoveryApi.requestRecovery({body})}
    >
      <TextInput
        source="newContact"
        label="helpDesk.recovery.newContact"
        helperText="helpDesk.recovery.newContactHint"
        autoComplete="off"
        autoFocus
        isRequired
      />
      <SendCodeButton />
      <TextInput
        source="code"
        label="signIn.code"
        helperText="helpDesk.recovery.codeHint"
        autoComplete="off"
        slotProps={{htmlInput: {inputMode: 'numeric'}}}
        isRequired
      />
      <TextInput
        source="identityCheck"
        label="helpDesk.recovery.identityCheck"
        helperText="helpDesk.recovery.identityCheckHint"
        autoComplete="off"
        isRequired
      />
    </FormButton>
  );
}
