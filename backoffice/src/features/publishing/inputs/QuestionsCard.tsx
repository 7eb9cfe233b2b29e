import type {SurveyQuestion} from '@michikusa/core/contract/surveyQuestions';
import {Alert} from '@mui/material';
import {BooleanInput, TextInput, useTranslate} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {Columns} from '../../../components/Columns';
import {SectionCard} from '../../../components/SectionCard';
import {ChoiceInput} from '../../../forms/ChoiceInput';
import {Fieldset} from '../../../forms/Fieldset';
import {ItemList, useItemList} from '../../../forms/ItemList';
import {useIsInUse} from '../useIsInUse';
import {QuestionOptionsInput} from './QuestionOptionsInput';

export const BLANK_QUESTION: SurveyQuestion = {
  prompt: '',
  type: 'singleChoice',
  isRequired: true,
  options: [],
};

const QUESTION_TYPES: SurveyQuestion['type'][] = [
  'singleChoice',
  'multipleChoice',
  'scale',
  'text',
];
const TYPE_CHOICES = QUESTION_TYPES.map(id => ({
  id,
  name: `publishing.survey.types.${id}`,
}));

function QuestionInputs({source}: {source: string}) {
  const type: SurveyQuestion['type'] = useWatch({name: `${source}.type`});
  return (
    <>
      <TextInput source={`${source}.prompt`} label="fields.prompt" isRequired />
      <ChoiceInput
        source={`${source}.type`}
        label="publishing.survey.type"
        choices={TYPE_CHOICES}
      />
      {(type === 'singleChoice' || type === 'multipleChoice') && (
        <QuestionOptionsInput source={`${source}.options`} />
      )}
      {type === 'scale' && (
        <Columns rowGap={0}>
          <TextInput
            source={`${source}.minLabel`}
            label="fields.minLabel"
            isRequired
          />
          <TextInput
            source={`${source}.maxLabel`}
            label="fields.maxLabel"
            isRequired
          />
        </Columns>
      )}
      <BooleanInput
        source={`${source}.isRequired`}
        label="fields.isRequired"
        helperText={false}
        sx={{mb: 1}}
      />
    </>
  );
}

export function QuestionsCard() {
  const translate = useTranslate();
  const hasAnswers = useIsInUse();
  const list = useItemList('questions');
  return (
    <SectionCard
      title="fields.questions"
      description={hasAnswers ? undefined : 'publishing.survey.questionsHint'}
    >
      {hasAnswers && (
        <Alert severity="info" sx={{mb: 2}}>
          {translate('errors.survey_has_answers')}
        </Alert>
      )}
      <Fieldset isLocked={hasAnswers}>
        <ItemList
          list={list}
          isLocked={hasAnswers}
          itemLabel="publishing.survey.question"
          addLabel="publishing.survey.addQuestion"
          onAdd={() => list.append(BLANK_QUESTION)}
        >
          {source => <QuestionInputs source={source} />}
        </ItemList>
      </Fieldset>
    </SectionCard>
  );
}
