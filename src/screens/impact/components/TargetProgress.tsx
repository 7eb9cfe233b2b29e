import type {SchoolProgress} from '@michikusa/core/contract/schools';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/ProgressBar';

/** Renders nothing for a school with no target. */
export function TargetProgress({school}: {school: SchoolProgress}) {
  const {t} = useTranslation();
  const {estimatedYen, targetYen} = school;
  if (targetYen === null) {
    return null;
  }
  const isReached = estimatedYen >= targetYen;
  return (
    <View className="gap-1.5">
      <ProgressBar
        ratio={estimatedYen / targetYen}
        hue={isReached ? 'green' : 'violet'}
        accessibilityLabel={t('impact.target.progress')}
      />
      <AppText variant="caption" tone={isReached ? 'green' : 'secondary'}>
        {isReached
          ? t('impact.target.reached')
          : t('impact.target.remaining', {yen: targetYen - estimatedYen})}
      </AppText>
    </View>
  );
}
