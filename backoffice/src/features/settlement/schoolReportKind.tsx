import {
  MAX_REPORT_PHOTO_COUNT,
  schoolChoiceRoutes,
  schoolReportInputSchema,
  staffSchoolReportRoutes,
} from '@michikusa/core/contract/staff/schoolReports';
import PhotoLibraryOutlined from '@mui/icons-material/PhotoLibraryOutlined';
import {Box, FormHelperText} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {TextInput, useTranslate} from 'react-admin';
import {get, useFormState} from 'react-hook-form';
import {createApi} from '../../api/client';
import {Columns} from '../../components/Columns';
import {QueryState} from '../../components/QueryState';
import {SectionCard} from '../../components/SectionCard';
import {ChoiceInput} from '../../forms/ChoiceInput';
import {ImageUploadInput} from '../../forms/ImageUploadInput';
import {ItemList, useItemList} from '../../forms/ItemList';
import {NumericInput} from '../../forms/NumericInput';
import {TableColumn} from '../../lists/tableColumns';
import type {ContentKind} from '../publishing/contentKind';
import {BasicsCard} from '../publishing/inputs/BasicsCard';
import {NoSchoolsAlert} from './NoSchoolsAlert';

const schoolChoiceApi = createApi(schoolChoiceRoutes);

function SchoolCard() {
  const query = useQuery({
    queryKey: ['schoolChoices'],
    queryFn: () => schoolChoiceApi.listSchoolChoices(),
  });
  return (
    <SectionCard
      title="settlement.report.subject"
      description="settlement.report.audience"
    >
      {query.data?.schools.length === 0 && (
        <Box mb={2}>
          <NoSchoolsAlert />
        </Box>
      )}
      <Columns rowGap={0}>
        <QueryState query={query}>
          {({schools}) => (
            <ChoiceInput
              source="schoolId"
              label="fields.schoolId"
              emptyLabel="settlement.report.chooseSchool"
              isRequired
              choices={schools.map(({id, name, ward}) => ({
                id,
                name: ward ? `${name} (${ward})` : name,
              }))}
            />
          )}
        </QueryState>
        <NumericInput
          source="fiscalYear"
          label="fields.fiscalYear"
          helperText="settlement.report.yearHint"
          isRequired
        />
      </Columns>
    </SectionCard>
  );
}

function PhotoInputs({source}: {source: string}) {
  const translate = useTranslate();
  const imageSource = `${source}.imageId`;
  const isImageMissing = Boolean(get(useFormState().errors, imageSource));
  return (
    <>
      <ImageUploadInput source={imageSource} />
      {isImageMissing && (
        <FormHelperText error role="alert">
          {translate('settlement.report.imageRequired')}
        </FormHelperText>
      )}
      <TextInput
        source={`${source}.caption`}
        label="settlement.report.caption"
        isRequired
      />
    </>
  );
}

function PhotosCard() {
  const translate = useTranslate();
  const list = useItemList('photos');
  return (
    <SectionCard
      title="fields.photos"
      description={translate('settlement.report.photosHint', {
        limit: MAX_REPORT_PHOTO_COUNT,
      })}
    >
      <ItemList
        list={list}
        itemLabel="settlement.report.photo"
        addLabel="settlement.report.addPhoto"
        onAdd={() => list.append({caption: '', imageId: null})}
      >
        {source => <PhotoInputs source={source} />}
      </ItemList>
    </SectionCard>
  );
}

function SchoolReportInputs() {
  return (
    <>
      <SchoolCard />
      <BasicsCard textSource="body" isTextRequired />
      <PhotosCard />
    </>
  );
}

export const schoolReportKind: ContentKind = {
  name: 'schoolReports',
  section: 'giving',
  icon: PhotoLibraryOutlined,
  routes: staffSchoolReportRoutes,
  schema: schoolReportInputSchema,
  defaultValues: {
    schoolId: null,
    fiscalYear: null,
    title: '',
    body: '',
    photos: [],
  },
  Inputs: SchoolReportInputs,
  columns: (
    <>
      <TableColumn source="schoolName" label="fields.schoolId" disableSort />
      <TableColumn source="fiscalYear" label="fields.fiscalYear" disableSort />
    </>
  ),
  isPublishable: true,
  isDeletableInUse: true,
};
