import type {CityEvent} from '@michikusa/core/contract/events';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';

/** How to join, or that the walker has joined. */
export function EventJoinNotice({event}: {event: CityEvent}) {
  const {t} = useTranslation();
  const {participation, status, place, hasCode} = event;
  if (participation) {
    const count = participation.points;
    return (
      <Banner
        hue="green"
        icon={TickCircle}
        title={t('walk.events.joined')}
        message={
          count > 0
            ? t('common.pointsEarned', {count})
            : t('walk.events.thanks')
        }
      />
    );
  }
  if (status === 'ended' || (!place && !hasCode)) {
    return null;
  }
  const placeMethod = hasCode ? 'either' : 'checkIn';
  return (
    <Banner
      title={t('walk.events.howToJoin.title')}
      message={t(`walk.events.howToJoin.${place ? placeMethod : 'code'}`, {
        radiusM: place?.radiusM,
      })}
    />
  );
}
