import {SCHOOL_TYPES} from '@michikusa/core/contract/schools';
import {
  schoolInputSchema,
  staffSchoolRoutes,
  type SchoolDetail,
} from '@michikusa/core/contract/staff/schools';
import SchoolOutlined from '@mui/icons-material/SchoolOutlined';
import {
  BooleanInput,
  TextInput,
  Translate,
  useRecordContext,
} from 'react-admin';
import {Columns} from '../../../components/Columns';
import {QueryState} from '../../../components/QueryState';
import {SectionCard} from '../../../components/SectionCard';
import {StatusChip} from '../../../components/StatusChip';
import {ChoiceInput} from '../../../forms/ChoiceInput';
import {TableColumn} from '../../../lists/tableColumns';
import type {ContentKind} from '../contentKind';
import {useAreasQuery} from '../useAreasQuery';

const TYPE_CHOICES = SCHOOL_TYPES.map(id => ({
  id,
  name: `values.schoolType.${id}`,
}));

function WardInput({areaNames}: {areaNames: string[]}) {
  const storedWard = useRecordContext<SchoolDetail>()?.ward;
  // An imported school may name a ward that the settings lack.
  const wards = new Set(storedWard ? [...areaNames, storedWard] : areaNames);
  return (
    <ChoiceInput
      source="ward"
      label="fields.ward"
      choices={[...wards].map(name => ({id: name, name}))}
      emptyLabel="common.unspecified"
    />
  );
}

function SchoolInputs() {
  const areasQuery = useAreasQuery();
  return (
    <SectionCard title="publishing.basics" description="form.requiredHint">
      <Columns minColumnWidth={360} rowGap={0}>
        <TextInput source="name" label="publishing.school.name" isRequired />
        <TextInput
          source="nameKana"
          label="fields.nameKana"
          helperText="publishing.school.kanaHint"
        />
        <ChoiceInput source="type" label="fields.type" choices={TYPE_CHOICES} />
        <QueryState query={areasQuery}>
          {areas => <WardInput areaNames={areas.map(area => area.name)} />}
        </QueryState>
        <TextInput source="address" label="fields.address" />
        <TextInput
          source="code"
          label="fields.code"
          helperText="publishing.school.codeHint"
        />
      </Columns>
      <BooleanInput
        source="isActive"
        label="fields.isActive"
        helperText="publishing.school.activeHint"
      />
    </SectionCard>
  );
}

export const schoolKind: ContentKind = {
  name: 'schools',
  section: 'giving',
  icon: SchoolOutlined,
  routes: staffSchoolRoutes,
  schema: schoolInputSchema,
  defaultValues: {
    name: '',
    nameKana: null,
    type: 'elementary',
    code: null,
    ward: null,
    address: null,
    isActive: true,
  },
  Inputs: SchoolInputs,
  filters: (
    <ChoiceInput
      source="type"
      label="fields.type"
      choices={TYPE_CHOICES}
      emptyLabel="common.all"
    />
  ),
  columns: (
    <>
      <TableColumn
        source="type"
        label="fields.type"
        render={school => (
          <Translate i18nKey={`values.schoolType.${school.type}`} />
        )}
      />
      <TableColumn source="ward" label="fields.ward" />
      <TableColumn
        source="isActive"
        label="fields.status"
        render={school =>
          school.isActive ? (
            <StatusChip label="publishing.school.active" tone="success" />
          ) : (
            <StatusChip label="publishing.school.inactive" tone="default" />
          )
        }
      />
    </>
  ),
  isPublishable: false,
};
