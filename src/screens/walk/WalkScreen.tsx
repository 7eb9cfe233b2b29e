import {useRoute, type RouteProp} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {QueryView} from '../../components/feedback/QueryView';
import {ListScreen} from '../../components/layout/ListScreen';
import {MainHeader} from '../../components/layout/MainHeader';
import {TopTabs} from '../../components/TopTabs';
import type {TabParamList} from '../../navigation/tabs/tabs';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {ActiveWalkCard} from './components/ActiveWalkCard';
import {useWalkSection, WALK_SECTIONS} from './useWalkSection';

export function WalkScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {params} = useRoute<RouteProp<TabParamList, 'Walk'>>();
  // A link can carry any text.
  const section =
    WALK_SECTIONS.find(name => name === params?.section) ?? 'courses';
  const {icon, query, rows} = useWalkSection(section);

  return (
    <ListScreen
      hue="green"
      header={<MainHeader title={t('common.tabs.Walk')} />}
      items={rows}
      getItemKey={row => String(row.key)}
      renderItem={row => row}
      initialRowCount={3}
      rowsPerBatch={1}
      onRefresh={query.refetch}
    >
      <TopTabs
        tabs={WALK_SECTIONS.map(value => ({
          value,
          label: t(`walk.${value}.tab`),
        }))}
        selectedValue={section}
        onSelect={value =>
          navigation.navigate('Tabs', {
            screen: 'Walk',
            params: {section: value},
          })
        }
      />
      {section === 'courses' && <ActiveWalkCard />}
      <QueryView<object>
        query={query}
        emptyState={{
          isEmpty: () => rows.length === 0,
          icon,
          hue: 'green',
          title: t(`walk.${section}.empty`),
          message: t('walk.emptyMessage'),
        }}
      >
        {() => <AppText tone="secondary">{t(`walk.${section}.intro`)}</AppText>}
      </QueryView>
    </ListScreen>
  );
}
