import type {NameReport} from '@michikusa/core/contract/rankings';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/buttons/PillButton';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {announceSuccess} from '../../../components/feedback/toast';
import {useNameReport} from '../../../utils/hooks/rankings/useNameReport';

interface NameReportActionProps {
  report: NameReport;
  onDone: () => void;
}

export function NameReportAction({report, onDone}: NameReportActionProps) {
  const {t} = useTranslation();
  const nameReport = useNameReport();

  function sendReport() {
    nameReport.mutate(report, {
      onSuccess() {
        onDone();
        announceSuccess(t('ranking.report.done'));
      },
    });
  }

  return (
    <>
      <AppText>{t('ranking.report.message')}</AppText>
      <ErrorBanner error={nameReport.error} />
      <PillButton
        variant="outline"
        icon={Flag}
        label={t('ranking.report.action')}
        isBusy={nameReport.isPending}
        onPress={sendReport}
      />
    </>
  );
}
