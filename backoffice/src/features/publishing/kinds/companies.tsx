import {
  companyInputSchema,
  staffCompanyRoutes,
  type CompanyDetail,
} from '@michikusa/core/contract/staff/companies';
import ApartmentOutlined from '@mui/icons-material/ApartmentOutlined';
import {Button, Typography} from '@mui/material';
import {useState} from 'react';
import {
  DataTable,
  TextInput,
  useRecordContext,
  useRefresh,
  useTranslate,
} from 'react-admin';
import {createApi} from '../../../api/client';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {SectionCard} from '../../../components/SectionCard';
import type {ContentKind} from '../contentKind';

const companyApi = createApi(staffCompanyRoutes);

function JoinCodeCard({
  company: {id, version, joinCode},
}: {
  company: CompanyDetail;
}) {
  const translate = useTranslate();
  const refresh = useRefresh();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <SectionCard
      title="fields.joinCode"
      description="publishing.company.codeHint"
      actions={
        <Button variant="outlined" onClick={() => setIsConfirming(true)}>
          {translate('publishing.company.renew')}
        </Button>
      }
    >
      <Typography
        variant="h1"
        component="p"
        letterSpacing="0.2em"
        sx={{userSelect: 'all'}}
      >
        {joinCode}
      </Typography>
      {isConfirming && (
        <ConfirmDialog
          title="publishing.company.renewTitle"
          message="publishing.company.renewMessage"
          confirmLabel="publishing.company.renew"
          onConfirm={() =>
            companyApi
              .renewJoinCode({params: {id}, body: {version}})
              .then(refresh)
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SectionCard>
  );
}

function CompanyInputs() {
  const company = useRecordContext<CompanyDetail>();
  return (
    <>
      <SectionCard title="publishing.basics">
        <TextInput
          source="name"
          label="publishing.company.name"
          helperText="publishing.company.nameHint"
          isRequired
        />
      </SectionCard>
      {company?.joinCode && <JoinCodeCard company={company} />}
    </>
  );
}

export const companyKind: ContentKind = {
  name: 'companies',
  section: 'content',
  icon: ApartmentOutlined,
  routes: staffCompanyRoutes,
  schema: companyInputSchema,
  defaultValues: {name: ''},
  Inputs: CompanyInputs,
  columns: (
    <DataTable.Col source="joinCode" label="fields.joinCode" disableSort />
  ),
  isPublishable: false,
  isDeletableInUse: true,
};
