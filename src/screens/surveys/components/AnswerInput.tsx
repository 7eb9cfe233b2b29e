import {
  MAX_TEXT_ANSWER_LENGTH,
  type SurveyAnswer,
  type SurveyQuestion,
} from '@michikusa/core/contract/surveyQuestions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ChoiceGroup} from '../../../components/form/ChoiceGroup';
import {OptionRow} from '../../../components/form/OptionRow';
import {TextBox} from '../../../components/form/TextBox';
import {listChoices} from '../../../utils/helpers/surveyChoices';

interface AnswerInputProps {
  question: SurveyQuestion;
  answer: SurveyAnswer;
  isInvalid: boolean;
  onChange: (answer: SurveyAnswer) => void;
}

function SingleChoiceInput({question, answer, onChange}: AnswerInputProps) {
  return (
    <ChoiceGroup
      accessibilityLabel={question.prompt}
      choices={listChoices(question)}
      selectedValue={answer}
      // Pressing the selected choice again skips an optional question.
      onSelect={value =>
        onChange(value === answer && !question.isRequired ? null : value)
      }
    />
  );
}

function MultipleChoiceInput({question, answer, onChange}: AnswerInputProps) {
  const selectedValues = Array.isArray(answer) ? answer : [];
  const toggleValue = (value: number) =>
    onChange(
      selectedValues.includes(value)
        ? selectedValues.filter(selected => selected !== value)
        : [...selectedValues, value],
    );
  return (
    <View role="group" aria-label={question.prompt} className="gap-2">
      {listChoices(question).map(({value, label}) => (
        <OptionRow
          key={value}
          role="checkbox"
          label={label}
          isChecked={selectedValues.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </View>
  );
}

function FreeTextInput({
  question,
  answer,
  isInvalid,
  onChange,
}: AnswerInputProps) {
  const {t} = useTranslation();
  const text = typeof answer === 'string' ? answer : '';
  return (
    <>
      <TextBox
        multiline
        accessibilityLabel={question.prompt}
        value={text}
        maxLength={MAX_TEXT_ANSWER_LENGTH}
        isInvalid={isInvalid}
        onChangeText={onChange}
      />
      <AppText variant="caption" tone="secondary" className="text-right">
        {t('surveys.textLength', {
          length: text.length,
          max: MAX_TEXT_ANSWER_LENGTH,
        })}
      </AppText>
    </>
  );
}

const INPUTS_BY_TYPE = {
  singleChoice: SingleChoiceInput,
  scale: SingleChoiceInput,
  multipleChoice: MultipleChoiceInput,
  text: FreeTextInput,
};

export function AnswerInput(props: AnswerInputProps) {
  const Input = INPUTS_BY_TYPE[props.question.type];
  return <Input {...props} />;
}
