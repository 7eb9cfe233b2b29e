import {
  TRANSFER_CODE_LIFETIME_DAYS,
  formatTransferCode,
} from '@michikusa/core/contract/account';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Glow} from '../../components/art/Glow';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {Banner} from '../../components/feedback/Banner';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {PageIntro} from '../../components/layout/PageIntro';
import {Screen} from '../../components/layout/Screen';
import {useTransferIssue} from '../../utils/hooks/account/useTransferIssue';
import {useDateFormat} from '../../utils/hooks/common/useDateFormat';

export function TransferIssueScreen() {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const {
    data: issuedCode,
    error,
    isPending,
    mutate: issueCode,
  } = useTransferIssue();

  return (
    <Screen
      hue="lime"
      header={<InnerHeader title={t('settings.transfer.title')} />}
      footer={
        <PillButton
          variant={issuedCode ? 'outline' : 'filled'}
          label={t(
            issuedCode
              ? 'settings.transfer.reissue'
              : 'settings.transfer.issue',
          )}
          isBusy={isPending}
          onPress={issueCode}
        />
      }
    >
      <ErrorBanner error={error} />
      {issuedCode ? (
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
            {formatTransferCode(issuedCode.code)}
          </AppText>
          <AppText variant="label" tone="lime">
            {t('settings.transfer.validUntil', {
              time: formatDateTime(issuedCode.expiresAt),
            })}
          </AppText>
          <AppText>
            {t(
              issuedCode.isDelivered
                ? 'settings.transfer.delivered'
                : 'settings.transfer.notDelivered',
            )}
          </AppText>
          <AppText>{t('settings.transfer.message')}</AppText>
        </Card>
      ) : (
        <PageIntro
          icon={Mobile}
          hue="lime"
          title={t('settings.transfer.headline')}
          message={t('settings.transfer.message')}
        />
      )}
      <Banner
        message={t('settings.transfer.rules', {
          days: TRANSFER_CODE_LIFETIME_DAYS,
        })}
      />
    </Screen>
  );
}
