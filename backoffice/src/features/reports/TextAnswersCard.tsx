import {DEFAULT_PAGE_SIZE} from '@michikusa/core/contract/staff/lists';
import {
  reportRoutes,
  type QuestionParams,
} from '@michikusa/core/contract/staff/reports';
import {MIN_CELL_PEOPLE} from '@michikusa/core/rules/suppression';
import {List, ListItem} from '@mui/material';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useTranslate} from 'react-admin';
import {DownloadButton} from '../../components/DownloadButton';
import {LoadMoreButton} from '../../components/LoadMoreButton';
import {EmptyState, QueryState} from '../../components/QueryState';
import {SectionCard} from '../../components/SectionCard';
import {useLanguage} from '../../i18n/useLanguage';
import {reportApi} from './reportApi';

function TextList({texts, isHidden}: {texts: string[]; isHidden: boolean}) {
  const translate = useTranslate();
  if (isHidden) {
    return (
      <EmptyState
        message={translate('reports.surveys.textsHidden', {
          limit: MIN_CELL_PEOPLE,
        })}
      />
    );
  }
  return texts.length === 0 ? (
    <EmptyState message="reports.surveys.noTexts" />
  ) : (
    <List disablePadding>
      {texts.map((text, index) => (
        <ListItem
          key={index}
          divider
          disableGutters
          sx={{whiteSpace: 'pre-wrap', overflowWrap: 'anywhere'}}
        >
          {text}
        </ListItem>
      ))}
    </List>
  );
}

export function TextAnswersCard({
  title,
  params,
}: {
  title: string;
  params: QuestionParams;
}) {
  const language = useLanguage();
  const query = useInfiniteQuery({
    queryKey: ['surveyResults', 'texts', params],
    initialPageParam: 1,
    queryFn: ({pageParam: page}) =>
      reportApi.listTextAnswers({params, query: {page}}),
    getNextPageParam: ({total}, pages) =>
      pages.length * DEFAULT_PAGE_SIZE < (total ?? 0) ? pages.length + 1 : null,
  });
  const total = query.data?.pages[0]?.total;
  const downloadButton = (
    <DownloadButton
      label="reports.csv"
      route={reportRoutes.exportTextAnswers}
      params={params}
      query={{language}}
    />
  );
  return (
    <SectionCard title={title} actions={total ? downloadButton : null}>
      <QueryState query={query}>
        {({pages}) => (
          <TextList
            texts={pages.flatMap(page => page.texts)}
            isHidden={total === null}
          />
        )}
      </QueryState>
      <LoadMoreButton query={query} />
    </SectionCard>
  );
}
