import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/feedback/QueryView';
import {StateMessage} from '../../components/feedback/StateMessage';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {hideWithdrawnData} from '../../utils/helpers/hideWithdrawnData';
import {useDateFormat} from '../../utils/hooks/common/useDateFormat';
import {useSurvey} from '../../utils/hooks/surveys/useSurvey';
import {useSurveySubmission} from '../../utils/hooks/surveys/useSurveySubmission';
import {AnswerForm} from './components/AnswerForm';
import {SubmittedAnswers} from './components/SubmittedAnswers';
import {SurveyThanks} from './components/SurveyThanks';

export function SurveyScreen({route}: ScreenProps<'Survey'>) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const query = hideWithdrawnData(useSurvey(route.params.id));
  const submission = useSurveySubmission(route.params.id);

  if (submission.data) {
    return <SurveyThanks {...submission.data} />;
  }
  if (query.data?.status === 'open') {
    return (
      <AnswerForm
        key={`${query.data.id}:${query.data.questionsHash}`}
        survey={query.data}
        submission={submission}
      />
    );
  }
  return (
    <Screen hue="sky" header={<InnerHeader title={t('surveys.title')} />}>
      <QueryView query={query}>
        {survey =>
          survey.status === 'answered' ? (
            <SubmittedAnswers survey={survey} />
          ) : (
            <StateMessage
              icon={Clock}
              hue="sky"
              title={survey.title}
              message={t('surveys.closed.message', {
                time: formatDateTime(survey.closesAt),
              })}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
