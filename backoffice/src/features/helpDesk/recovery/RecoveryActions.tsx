import type {Recovery} from '@michikusa/core/contract/staff/recoveries';
import {formatContact} from '@michikusa/core/rules/formatContact';
import {Stack} from '@mui/material';
import {useTranslate} from 'react-admin';
import {useStaffSession} from '../../../auth/session';
import {LabelledValue, SecondaryText} from '../../../components/textParts';
import {ConfirmButton} from '../../../forms/actionButtons';
import {recoveryApi} from '../helpDeskApi';

export function RecoveryActions({recovery}: {recovery: Recovery}) {
  const translate = useTranslate();
  const isRequester = useStaffSession().id === recovery.requestedBy;
  const request = {params: {id: recovery.id}};
  return (
    <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
      {isRequester ? (
        <SecondaryText>
          {translate('helpDesk.recovery.needsSecondMember')}
        </SecondaryText>
      ) : (
        <ConfirmButton
          buttonProps={{variant: 'contained'}}
          label="helpDesk.recovery.approve"
          title="helpDesk.recovery.approveTitle"
          message="helpDesk.recovery.approveMessage"
          onConfirm={() => recoveryApi.approveRecovery(request)}
        >
          <LabelledValue label="helpDesk.walker">
            {recovery.nickname}
          </LabelledValue>
          <LabelledValue label="helpDesk.recovery.oldContact">
            {formatContact(recovery.oldContact)}
          </LabelledValue>
          <LabelledValue label="helpDesk.recovery.newContact">
            {formatContact(recovery.newContact)}
          </LabelledValue>
          <LabelledValue label="helpDesk.recovery.identityCheck">
            {recovery.identityCheck}
          </LabelledValue>
        </ConfirmButton>
      )}
      <ConfirmButton
        label="helpDesk.recovery.cancel"
        message="helpDesk.recovery.cancelMessage"
        onConfirm={() => recoveryApi.cancelRecovery(request)}
      />
    </Stack>
  );
}
