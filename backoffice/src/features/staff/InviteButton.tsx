import {
  invitationSchema,
  type Invitation,
} from '@michikusa/core/contract/staff/members';
import {INVITATION_LIFETIME_DAYS} from '@michikusa/core/contract/staff/passwords';
import PersonAddOutlined from '@mui/icons-material/PersonAddOutlined';
import {Button} from '@mui/material';
import {useState} from 'react';
import {TextInput, useNotify, useRefresh, useTranslate} from 'react-admin';
import {EmailInput} from '../../forms/EmailInput';
import {FormDialog} from '../../forms/FormDialog';
import {useLanguage} from '../../i18n/useLanguage';
import {RoleInput} from './RoleInput';
import {memberApi} from './staffApi';

export function InviteButton() {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  async function inviteMember(body: Invitation) {
    await memberApi.create({body});
    notify('staff.linkSent');
    refresh();
  }

  return (
    <>
      <Button
        variant="contained"
        startIcon={<PersonAddOutlined />}
        onClick={() => setIsOpen(true)}
      >
        {translate('staff.invite')}
      </Button>
      {isOpen && (
        <FormDialog
          title="staff.invite"
          description={translate('staff.inviteDescription', {
            days: INVITATION_LIFETIME_DAYS,
          })}
          schema={invitationSchema}
          defaultValues={{role: 'editor', language}}
          submitLabel="staff.sendInvitation"
          onSubmit={inviteMember}
          onClose={() => setIsOpen(false)}
        >
          <TextInput
            source="name"
            label="staff.name"
            autoComplete="off"
            autoFocus
            isRequired
          />
          <EmailInput autoComplete="off" isRequired />
          <RoleInput />
        </FormDialog>
      )}
    </>
  );
}
