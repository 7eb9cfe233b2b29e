import {
  TRANSFER_CODE_LIFETIME_DAYS,
  formatTransferCode,
} from '@michikusa/core/contract/account';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {AppText} from '../../components/AppText';
import {Glow} from '../../components/art/Glow';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {TextCard} from '../../components/cards/TextCard';
import {Banner} from '../../components/feedback/Banner';
import {ScreenErrorBanner} from '../../components/feedback/ScreenErrorBanner';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {PageIntro} from '../../components/layout/PageIntro';
import {Screen} from '../../components/layout/Screen';
import {useTransferIssue} from '../../utils/hooks/account/useTransferIssue';
import {useDateFormat} from '../../utils/hooks/common/useDateFormat';

interface IssuedCodeProps {
  code: string;
  expiresAt: string;
  isDelivered: boolean;
}

function IssuedCode({code, expiresAt, isDelivered}: IssuedCodeProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  return (
    <>
      <Card className="items-center gap-2">
        <Glow hue="lime" origin="bottomLeft" />
        <AppText variant="label" tone="secondary">
          {t('settings.transfer.code')}
        </AppText>
        <AppText
          variant="title"
          selectable
          testID="transfer-code"
          className="py-2 text-center"
        >
          {formatTransferCode(code)}
        </AppText>
        <AppText variant="label" tone="lime" className="text-center">
          {t('settings.transfer.validUntil', {time: formatDateTime(expiresAt)})}
        </AppText>
      </Card>
      {isDelivered ? (
        <AppText tone="secondary">{t('settings.transfer.delivered')}</AppText>
      ) : (
        <Banner hue="orange" message={t('settings.transfer.notDelivered')} />
      )}
      <TextCard
        title={t('settings.transfer.nextStep')}
        body={t('settings.transfer.message')}
      />
    </>
  );
}

export function TransferIssueScreen() {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const transferIssue = useTransferIssue();

  function issueCode() {
    transferIssue.mutate(undefined, {
      onSuccess: () => scrollRef.current?.scrollTo({y: 0, animated: false}),
    });
  }

  // The button goes once a code shows, because a second press would cancel that code.
  const footer = !transferIssue.data && (
    <PillButton
      label={t('settings.transfer.issue')}
      isBusy={transferIssue.isPending}
      onPress={issueCode}
    />
  );

  return (
    <Screen
      hue="lime"
      header={<InnerHeader title={t('settings.transfer.title')} />}
      scrollRef={scrollRef}
      footer={footer}
    >
      {transferIssue.data ? (
        <IssuedCode {...transferIssue.data} />
      ) : (
        <PageIntro
          icon={Mobile}
          hue="lime"
          title={t('settings.transfer.headline')}
          message={t('settings.transfer.intro')}
        />
      )}
      <Banner
        message={t('settings.transfer.rules', {
          days: TRANSFER_CODE_LIFETIME_DAYS,
        })}
      />
      <ScreenErrorBanner error={transferIssue.error} scrollRef={scrollRef} />
    </Screen>
  );
}
