import type {SurveyReceipt} from '@michikusa/core/contract/surveys';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CelebrationBadge} from '../../../components/art/CelebrationBadge';
import {PillButton} from '../../../components/buttons/PillButton';
import {Card} from '../../../components/cards/Card';
import {Figure} from '../../../components/Figure';
import {InnerHeader} from '../../../components/layout/InnerHeader';
import {Screen} from '../../../components/layout/Screen';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

export function SurveyThanks({pointsAwarded, balance}: SurveyReceipt) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const announcement = t('common.pointsEarned', {count: pointsAwarded});
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(announcement),
    [announcement],
  );

  return (
    <Screen
      hue="lime"
      header={<InnerHeader title={t('surveys.title')} />}
      footer={
        <PillButton label={t('common.close')} onPress={navigation.goBack} />
      }
    >
      <View className="grow justify-center gap-4">
        <CelebrationBadge icon={TickCircle} hue="lime" />
        <AppText variant="title" role="heading" className="text-center">
          {t('surveys.thanks')}
        </AppText>
        <Card className="items-center gap-1">
          <Figure
            variant="display"
            tone="green"
            value={`+${pointsAwarded}`}
            unit={t('common.units.points')}
          />
          <AppText tone="secondary" className="text-center">
            {t('surveys.balance', {balance})}
          </AppText>
        </Card>
      </View>
    </Screen>
  );
}
