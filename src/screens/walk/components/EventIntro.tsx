import type {CityEvent} from '@michikusa/core/contract/events';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {useEventPeriod} from '../../../utils/hooks/events/useEventPeriod';
import {DetailIntro} from './DetailIntro';
import {EventTags} from './EventTags';

interface EventIntroProps {
  event: CityEvent;
  /** The walker's own state, shown under the title. */
  children: ReactNode;
}

export function EventIntro({event, children}: EventIntroProps) {
  const {t} = useTranslation();
  const {fullPeriod} = useEventPeriod(event);
  return (
    <>
      <DetailIntro
        content={event}
        icon={event.isRally ? Verify : Calendar}
        hue="orange"
      >
        <EventTags event={event} />
      </DetailIntro>
      {children}
      <Card>
        <ListRow
          icon={Calendar}
          hue="orange"
          title={fullPeriod}
          subtitle={t('walk.events.when')}
        />
        {event.venueName !== null && (
          <ListRow
            icon={Location}
            hue="orange"
            title={event.venueName}
            subtitle={t('walk.events.venue')}
          />
        )}
      </Card>
      <AppText>{event.body}</AppText>
    </>
  );
}
