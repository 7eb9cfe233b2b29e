import {
  memberUpdateSchema,
  type MemberUpdate,
  type StaffMember,
} from '@michikusa/core/contract/staff/members';
import MailOutline from '@mui/icons-material/MailOutline';
import {Button} from '@mui/material';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {BooleanInput, TextInput, useNotify, useTranslate} from 'react-admin';
import {useParams} from 'react-router-dom';
import {sessionQuery} from '../../auth/session';
import {Columns} from '../../components/Columns';
import {Page} from '../../components/Page';
import {QueryState} from '../../components/QueryState';
import {SectionCard} from '../../components/SectionCard';
import {EmailInput} from '../../forms/EmailInput';
import {RecordForm} from '../../forms/RecordForm';
import {useLanguage} from '../../i18n/useLanguage';
import {RoleInput} from './RoleInput';
import {memberApi} from './staffApi';

function SendLinkButton({member}: {member: StaffMember}) {
  const translate = useTranslate();
  const notify = useNotify();
  const language = useLanguage();
  const sending = useMutation({
    mutationFn: () =>
      memberApi.sendPasswordLink({params: {id: member.id}, body: {language}}),
    onSuccess: () => notify('staff.linkSent'),
    onError: error => notify(error.message, {type: 'error'}),
  });
  return (
    <Button
      startIcon={<MailOutline />}
      loading={sending.isPending}
      onClick={() => sending.mutate()}
    >
      {translate(
        member.hasPassword ? 'staff.sendResetLink' : 'staff.resendInvitation',
      )}
    </Button>
  );
}

export function MemberEditPage() {
  const queryClient = useQueryClient();
  const {id = ''} = useParams();
  const query = useQuery({
    queryKey: ['staff', 'edit', id],
    queryFn: () => memberApi.get({params: {id}}),
    gcTime: 0,
  });

  async function saveMember(body: MemberUpdate) {
    await memberApi.update({params: {id}, body});
    // Administrators can edit their own name and role.
    await queryClient.invalidateQueries(sessionQuery);
  }

  return (
    <Page title={query.data?.name ?? 'resources.staff.name'} backPath="/staff">
      <QueryState query={query}>
        {member => (
          <RecordForm
            key={member.version}
            schema={memberUpdateSchema}
            record={member}
            onSave={saveMember}
            exitPath="/staff"
            actions={member.isActive && <SendLinkButton member={member} />}
          >
            <SectionCard title="staff.account">
              <Columns rowGap={0}>
                <TextInput source="name" label="staff.name" isRequired />
                <EmailInput readOnly helperText="staff.emailHint" />
              </Columns>
              <RoleInput />
              <BooleanInput
                source="isActive"
                label="staff.canSignIn"
                helperText="staff.canSignInHint"
              />
            </SectionCard>
          </RecordForm>
        )}
      </QueryState>
    </Page>
  );
}
