import type {VirtualCourse} from '@michikusa/core/contract/courses';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {CoverImage} from '../../../components/CoverImage';
import {IconDisc} from '../../../components/IconDisc';
import {useWalkFormat} from '../../../utils/hooks/courses/useWalkFormat';

interface MilestoneRowProps {
  milestone: VirtualCourse['milestones'][number];
  /** Undefined before joining. */
  progressM: number | undefined;
  isLast: boolean;
}

export function MilestoneRow({
  milestone,
  progressM,
  isLast,
}: MilestoneRowProps) {
  const {t} = useTranslation();
  const {formatDistance} = useWalkFormat();
  const {atM, title, description, imageUrl, isReached} = milestone;
  const lockedMessage =
    progressM === undefined
      ? t('walk.virtual.locked')
      : t('walk.virtual.unlocksIn', {
          distance: formatDistance(atM - progressM),
        });
  const message = isReached ? description : lockedMessage;
  return (
    <View className="flex-row gap-3">
      <View className="items-center pt-3">
        <IconDisc
          icon={isReached ? TickCircle : Lock}
          hue={isReached ? 'green' : 'sky'}
          size={36}
        />
        {!isLast && (
          <View
            className={`-mb-6 mt-1 w-1 flex-1 rounded-full ${isReached ? 'bg-green-500' : 'bg-subtle dark:bg-subtle-dark'}`}
          />
        )}
      </View>
      <Card className="flex-1 gap-1">
        {isReached && (
          <View className="-mx-4 -mt-4 mb-2">
            <CoverImage
              imageUrl={imageUrl}
              icon={Flag}
              hue="sky"
              className="aspect-[2/1] w-full"
            />
          </View>
        )}
        <AppText variant="label" tone={isReached ? 'green' : 'secondary'}>
          {t(
            isReached ? 'walk.virtual.reachedAt' : 'walk.virtual.milestoneAt',
            {distance: formatDistance(atM)},
          )}
        </AppText>
        <AppText variant="heading">{title}</AppText>
        {message !== '' && <AppText tone="secondary">{message}</AppText>}
      </Card>
    </View>
  );
}
