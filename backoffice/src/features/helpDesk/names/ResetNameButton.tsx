import type {NamedSubject} from '@michikusa/core/contract/staff/moderation';
import {useTranslate} from 'react-admin';
import {ConfirmButton} from '../../../forms/actionButtons';
import {reportedNameApi} from '../helpDeskApi';

export function ResetNameButton({target}: {target: NamedSubject}) {
  const translate = useTranslate();
  return (
    <ConfirmButton
      label="helpDesk.names.reset"
      message={translate('helpDesk.names.resetMessage', {name: target.name})}
      onConfirm={() => reportedNameApi.resetName({body: target})}
    />
  );
}
