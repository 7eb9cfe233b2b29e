import type {EventSummary} from '@michikusa/core/contract/events';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import {memo} from 'react';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useEventPeriod} from '../../../utils/hooks/events/useEventPeriod';
import {CoverCard} from './CoverCard';
import {EventTags} from './EventTags';
import {StampProgress} from './StampProgress';

interface EventCardProps {
  event: EventSummary;
  isOnShelf?: boolean;
}

export const EventCard = memo(function EventCard({
  event,
  isOnShelf,
}: EventCardProps) {
  const navigation = useAppNavigation();
  const {shortPeriod} = useEventPeriod(event);
  return (
    <CoverCard
      imageUrl={event.imageUrl}
      icon={event.isRally ? Verify : Calendar}
      hue="orange"
      title={event.title}
      subtitle={shortPeriod}
      isOnShelf={isOnShelf}
      onPress={() => navigation.navigate('Event', {id: event.id})}
    >
      {event.stampCount > 0 && !isOnShelf && <StampProgress rally={event} />}
      <EventTags event={event} />
    </CoverCard>
  );
});
