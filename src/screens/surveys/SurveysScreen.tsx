import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import {useSurveys} from '../../utils/hooks/surveys/useSurveys';
import {SurveySummaryCard} from './components/SurveySummaryCard';

export function SurveysScreen() {
  const {t} = useTranslation();
  const query = useSurveys();
  return (
    <ListScreen
      hue="sky"
      header={<InnerHeader title={t('surveys.title')} />}
      items={query.data}
      getItemKey={survey => survey.id}
      renderItem={survey => <SurveySummaryCard survey={survey} />}
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        emptyState={{
          isEmpty: surveys => surveys.length === 0,
          icon: ClipboardText,
          hue: 'sky',
          title: t('surveys.empty.title'),
          message: t('surveys.empty.message'),
        }}
      >
        {() => <AppText tone="secondary">{t('surveys.intro')}</AppText>}
      </QueryView>
    </ListScreen>
  );
}
