import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {hideWithdrawnData} from '../../utils/helpers/hideWithdrawnData';
import {useEvent} from '../../utils/hooks/events/useEvent';
import {EventView} from './components/EventView';
import {RallyView} from './components/RallyView';

export function EventScreen({route}: ScreenProps<'Event'>) {
  const {t} = useTranslation();
  const eventQuery = hideWithdrawnData(useEvent(route.params.id));
  const event = eventQuery.data;
  const queryState = <QueryView query={eventQuery} />;

  if (!event) {
    return (
      <Screen
        hue="green"
        header={<InnerHeader title={t('walk.events.title')} />}
      >
        {queryState}
      </Screen>
    );
  }
  const DetailView = event.isRally ? RallyView : EventView;
  return (
    <DetailView key={event.id} event={event} onRefresh={eventQuery.refetch}>
      {queryState}
    </DetailView>
  );
}
