import {
  reportRoutes,
  type SurveyResults,
} from '@michikusa/core/contract/staff/reports';
import {Card} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useTranslate} from 'react-admin';
import {useSearchParams} from 'react-router-dom';
import {DownloadButton} from '../../components/DownloadButton';
import {Page} from '../../components/Page';
import {EmptyState, QueryState} from '../../components/QueryState';
import {StatCard} from '../../components/StatCard';
import {useFormatters} from '../../i18n/useFormatters';
import {useLanguage} from '../../i18n/useLanguage';
import {RecomputeButton} from './RecomputeButton';
import {reportApi} from './reportApi';
import {ReportCard} from './ReportCard';
import type {ChartStyle} from './ReportChart';
import {ReportSelect} from './ReportSelect';
import {TextAnswersCard} from './TextAnswersCard';
import {useFigureFormatter} from './useFigureFormatter';

const ANSWER_CHART_STYLE: ChartStyle = {shape: 'rows', hues: ['violet']};

function QuestionCards({results}: {results: SurveyResults}) {
  const translate = useTranslate();
  return results.questions.map(({prompt, table}, questionIndex) => {
    const title = translate('reports.surveys.question', {
      number: questionIndex + 1,
      prompt,
    });
    return table ? (
      <ReportCard
        key={questionIndex}
        title={title}
        table={table}
        chartStyle={ANSWER_CHART_STYLE}
      />
    ) : (
      <TextAnswersCard
        key={questionIndex}
        title={title}
        params={{id: results.id, questionIndex}}
      />
    );
  });
}

function SurveyReport({id}: {id: string}) {
  const translate = useTranslate();
  const language = useLanguage();
  const formatFigure = useFigureFormatter();
  const {formatDateTime} = useFormatters();
  const query = useQuery({
    queryKey: ['surveyResults', id, language],
    queryFn: () =>
      reportApi.getSurveyResults({params: {id}, query: {language}}),
  });
  return (
    <QueryState query={query}>
      {results => (
        <>
          <StatCard
            label="reports.surveys.respondents"
            value={formatFigure(results.respondentCount)}
            description={translate('reports.computedAt', {
              time: formatDateTime(results.computedAt),
            })}
          />
          <QuestionCards results={results} />
        </>
      )}
    </QueryState>
  );
}

export function SurveyResultsPage() {
  const language = useLanguage();
  const query = useQuery({
    queryKey: ['surveyResults'],
    queryFn: () => reportApi.listSurveys(),
  });
  const surveys = query.data?.surveys ?? [];
  const [searchParams, setSearchParams] = useSearchParams();
  const requestedId = searchParams.get('survey') ?? surveys[0]?.id;
  // A survey published since the last computation is not in the list yet.
  const id = surveys.find(survey => survey.id === requestedId)?.id;
  const actions = id && (
    <>
      <ReportSelect
        label="reports.surveys.survey"
        value={id}
        choices={surveys}
        onChange={survey => setSearchParams({survey}, {replace: true})}
      />
      <DownloadButton
        route={reportRoutes.exportSurveyResults}
        params={{id}}
        query={{language}}
      />
    </>
  );
  const content = id ? (
    <SurveyReport key={id} id={id} />
  ) : (
    <Card>
      <EmptyState message="reports.surveys.empty">
        <RecomputeButton />
      </EmptyState>
    </Card>
  );
  return (
    <Page
      title="reports.surveys.title"
      description="reports.surveys.description"
      actions={actions}
    >
      <QueryState query={query}>{() => content}</QueryState>
    </Page>
  );
}
