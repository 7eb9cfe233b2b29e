import type {City} from '@michikusa/core/contract/city';
import {SHARE_POINTS} from '@michikusa/core/rules/awards';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Share from 'iconsax-react-nativejs/dist/esm/Share';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {AppText} from '../../components/AppText';
import {CelebrationBadge} from '../../components/art/CelebrationBadge';
import {SchoolPathScene} from '../../components/art/SchoolPathScene';
import {PillButton} from '../../components/buttons/PillButton';
import {TextCard} from '../../components/cards/TextCard';
import {ScreenErrorBanner} from '../../components/feedback/ScreenErrorBanner';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {useAppShare} from '../../utils/hooks/account/useAppShare';
import {useShareAward} from '../../utils/hooks/account/useShareAward';
import {useCity} from '../../utils/hooks/city/useCity';
import {useLocalizedName} from '../../utils/hooks/city/useLocalizedName';

export function ShareAppScreen() {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const city = useCity().data;
  const getLocalizedName = useLocalizedName();
  const awardQuery = useShareAward();
  const {share, claim} = useAppShare();
  const pointsAwarded = claim.data?.pointsAwarded ?? 0;

  function buildMessage({appStoreUrl, playStoreUrl, ...names}: City): string {
    const lines = [
      t('settings.share.text', {city: getLocalizedName(names)}),
      appStoreUrl && t('settings.share.iosLink', {url: appStoreUrl}),
      playStoreUrl && t('settings.share.androidLink', {url: playStoreUrl}),
    ];
    return lines.filter(Boolean).join('\n');
  }

  const footer = claim.isError ? (
    <PillButton label={t('settings.share.claim')} onPress={claim.mutate} />
  ) : (
    <PillButton
      icon={Share}
      label={t('settings.share.action')}
      isDisabled={!city}
      isBusy={share.isPending || claim.isPending}
      onPress={() => city && share.mutate(buildMessage(city))}
    />
  );

  return (
    <Screen
      hue="orange"
      header={<InnerHeader title={t('settings.share.title')} />}
      scrollRef={scrollRef}
      footer={footer}
    >
      {pointsAwarded > 0 ? (
        <CelebrationBadge icon={People} hue="orange" />
      ) : (
        <SchoolPathScene />
      )}
      <AppText variant="title" role="heading" className="text-center">
        {pointsAwarded > 0
          ? t('common.pointsEarned', {count: pointsAwarded})
          : t('settings.share.headline')}
      </AppText>
      <QueryView query={awardQuery}>
        {({isAvailable}) => (
          <AppText tone="secondary" className="text-center">
            {isAvailable
              ? t('settings.share.available', {points: SHARE_POINTS})
              : t('settings.share.spent')}
          </AppText>
        )}
      </QueryView>
      {city && (
        <TextCard
          title={t('settings.share.preview')}
          body={buildMessage(city)}
        />
      )}
      <ScreenErrorBanner
        error={share.error ?? claim.error}
        scrollRef={scrollRef}
      />
    </Screen>
  );
}
