import {invitationSchema} from '@michikusa/core/contract/staff/members';
import {INVITATION_LIFETIME_DAYS} from '@michikusa/core/contract/staff/passwords';
import PersonAddOutlined from '@mui/icons-material/PersonAddOutlined';
import {TextInput, useTranslate} from 'react-admin';
import {FormButton, PRIMARY_BUTTON_PROPS} from '../../forms/actionButtons';
import {EmailInput} from '../../forms/EmailInput';
import {useLanguage} from '../../i18n/useLanguage';
import {RoleInput} from './RoleInput';
import {memberApi} from './staffApi';

export function InviteButton() {
  const translate = useTranslate();
  const language = useLanguage();
  return (
    <FormButton
      title="staff.invite"
      description={translate('staff.inviteDescription', {
        days: INVITATION_LIFETIME_DAYS,
      })}
      schema={invitationSchema}
      defaultValues={{role: 'editor', language}}
      submitLabel="staff.sendInvitation"
      successMessage="staff.linkSent"
      buttonProps={{...PRIMARY_BUTTON_PROPS, startIcon: <PersonAddOutlined />}}
      onSubmit={body => memberApi.create({body})}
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
    </FormButton>
  );
}
