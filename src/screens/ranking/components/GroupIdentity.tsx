import type {GroupSummary} from '@michikusa/core/contract/groups';
import Buildings2 from 'iconsax-react-nativejs/dist/esm/Buildings2';
import People from 'iconsax-react-nativejs/dist/esm/People';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconDisc} from '../../../components/IconDisc';

export const GROUP_ICONS = {group: People, company: Buildings2};

export function GroupIdentity({group}: {group: GroupSummary}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <IconDisc icon={GROUP_ICONS[group.kind]} hue="violet" size={56} />
      <View className="shrink grow basis-[8rem]">
        <AppText variant="title" role="heading">
          {group.name}
        </AppText>
        <AppText tone="secondary">
          {t('ranking.groups.memberCount', {count: group.memberCount})}
        </AppText>
      </View>
    </View>
  );
}
