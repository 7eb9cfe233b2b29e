import {addDays, type IsoDate} from '@michikusa/core/rules/calendar';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RoundButton} from '../../../components/buttons/RoundButton';
import type {HistoryPage} from '../../../utils/helpers/historyPages';
import {useToday} from '../../../utils/hooks/common/useToday';
import {usePeriodLabels} from '../../../utils/hooks/stepHistory/usePeriodLabels';

interface HistoryPagerProps {
  page: HistoryPage;
  /** The walker's oldest record. */
  earliestDate: IsoDate | null | undefined;
  /** Receives a date of the page to show. */
  onChange: (date: IsoDate) => void;
}

export function HistoryPager({
  page,
  earliestDate,
  onChange,
}: HistoryPagerProps) {
  const {t} = useTranslation();
  const today = useToday();
  const {formatPage, formatYears} = usePeriodLabels(page.unit);
  return (
    <View className="flex-row items-center gap-2">
      <RoundButton
        icon={ArrowLeft2}
        accessibilityLabel={t('records.steps.previous')}
        isDisabled={!earliestDate || earliestDate >= page.firstDate}
        onPress={() => onChange(addDays(page.firstDate, -1))}
      />
      <View accessible aria-live="polite" className="flex-1">
        <AppText variant="caption" tone="secondary" className="text-center">
          {formatYears(page)}
        </AppText>
        <AppText variant="strong" className="text-center">
          {formatPage(page)}
        </AppText>
      </View>
      <RoundButton
        icon={ArrowRight2}
        accessibilityLabel={t('records.steps.next')}
        isDisabled={page.lastDate >= today}
        onPress={() => onChange(page.nextPageDate)}
      />
    </View>
  );
}
