import {
  companyInputSchema,
  staffCompanyRoutes,
  type CompanyDetail,
} from '@michikusa/core/contract/staff/companies';
import ApartmentOutlined from '@mui/icons-material/ApartmentOutlined';
import {Typography} from '@mui/material';
import {TextInput, useRecordContext} from 'react-admin';
import {createApi} from '../../../api/client';
import {SectionCard} from '../../../components/SectionCard';
import {ConfirmButton} from '../../../forms/actionButtons';
import {TableColumn} from '../../../lists/tableColumns';
import type {ContentKind} from '../contentKind';

const companyApi = createApi(staffCompanyRoutes);

function JoinCodeCard({
  company: {id, version, joinCode},
}: {
  company: CompanyDetail;
}) {
  return (
    <SectionCard
      title="fields.joinCode"
      description="publishing.company.codeHint"
      actions={
        <ConfirmButton
          label="publishing.company.renew"
          message="publishing.company.renewMessage"
          onConfirm={() =>
            companyApi.renewJoinCode({params: {id}, body: {version}})
          }
        />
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
    <TableColumn source="joinCode" label="fields.joinCode" disableSort />
  ),
  isPublishable: false,
  isDeletableInUse: true,
};
