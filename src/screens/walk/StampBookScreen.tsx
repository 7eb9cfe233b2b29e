import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/feedback/Banner';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {hideWithdrawnData} from '../../utils/helpers/hideWithdrawnData';
import {useEvent} from '../../utils/hooks/events/useEvent';
import {StampBookPage} from './components/StampBookPage';
import {StampProgress} from './components/StampProgress';

const PAGE_SIZE = 4;

export function StampBookScreen({route}: ScreenProps<'StampBook'>) {
  const {t} = useTranslation();
  const rallyQuery = hideWithdrawnData(useEvent(route.params.id));
  const spots = rallyQuery.data?.spots ?? [];
  const pageOffsets = Array.from(
    {length: Math.ceil(spots.length / PAGE_SIZE)},
    (_value, pageIndex) => pageIndex * PAGE_SIZE,
  );

  return (
    <ListScreen
      hue="green"
      header={<InnerHeader title={t('walk.rally.book')} />}
      items={pageOffsets}
      getItemKey={String}
      renderItem={offset => (
        <StampBookPage
          spots={spots.slice(offset, offset + PAGE_SIZE)}
          firstSpotIndex={offset}
        />
      )}
      onRefresh={rallyQuery.refetch}
    >
      <QueryView query={rallyQuery}>
        {rally => (
          <>
            <AppText variant="title" role="heading">
              {rally.title}
            </AppText>
            <StampProgress rally={rally} />
            {rally.participation && (
              <Banner
                hue="yellow"
                icon={MedalStar}
                title={t('walk.rally.completed')}
                message={t('walk.events.thanks')}
              />
            )}
          </>
        )}
      </QueryView>
    </ListScreen>
  );
}
