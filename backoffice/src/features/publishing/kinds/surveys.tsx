import {
  staffSurveyRoutes,
  surveyInputSchema,
} from '@michikusa/core/contract/staff/surveys';
import BallotOutlined from '@mui/icons-material/BallotOutlined';
import {JapanDateTimeInput} from '../../../forms/JapanDateTimeInput';
import {JapanDateTimeField} from '../../../lists/JapanDateTimeField';
import {TableColumn} from '../../../lists/tableColumns';
import type {ContentKind} from '../contentKind';
import {BasicsCard} from '../inputs/BasicsCard';
import {BLANK_QUESTION, QuestionsCard} from '../inputs/QuestionsCard';

function SurveyInputs() {
  return (
    <>
      <BasicsCard textSource="description">
        <JapanDateTimeInput
          source="closesAt"
          label="fields.closesAt"
          isRequired
        />
      </BasicsCard>
      <QuestionsCard />
    </>
  );
}

export const surveyKind: ContentKind = {
  name: 'surveys',
  section: 'content',
  icon: BallotOutlined,
  routes: staffSurveyRoutes,
  schema: surveyInputSchema,
  defaultValues: {
    title: '',
    description: '',
    closesAt: null,
    questions: [BLANK_QUESTION],
  },
  Inputs: SurveyInputs,
  columns: (
    <TableColumn
      source="closesAt"
      label="fields.closesAt"
      field={JapanDateTimeField}
      disableSort
    />
  ),
  isPublishable: true,
};
