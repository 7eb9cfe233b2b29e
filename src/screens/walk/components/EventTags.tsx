import type {EventSummary} from '@michikusa/core/contract/events';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../components/Tag';

const STATUS_HUES = {
  running: 'lime',
  upcoming: 'sky',
  ended: undefined,
} as const;

export function EventTags({event}: {event: EventSummary}) {
  const {t} = useTranslation();
  const kind = event.isRally ? 'rally' : 'events';
  const canEarn =
    !event.participation && event.points > 0 && event.status !== 'ended';
  return (
    <View className="flex-row flex-wrap gap-2">
      <Tag
        hue={STATUS_HUES[event.status]}
        label={t(`walk.events.status.${event.status}`)}
      />
      {event.isRally && (
        <Tag hue="orange" icon={Verify} label={t('walk.rally.title')} />
      )}
      {event.participation && (
        <Tag hue="green" icon={TickCircle} label={t(`walk.${kind}.done`)} />
      )}
      {canEarn && (
        <Tag
          hue="violet"
          icon={Coin}
          label={t(`walk.${kind}.points`, {count: event.points})}
        />
      )}
    </View>
  );
}
