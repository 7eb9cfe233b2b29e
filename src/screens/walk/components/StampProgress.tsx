import type {EventSummary} from '@michikusa/core/contract/events';
import {useTranslation} from 'react-i18next';
import {LabeledProgress} from './LabeledProgress';

export function StampProgress({
  rally: {stampCount, spotCount},
}: {
  rally: EventSummary;
}) {
  const {t} = useTranslation();
  return (
    <LabeledProgress
      hue="orange"
      ratio={stampCount / Math.max(1, spotCount)}
      label={t('walk.rally.progress', {stampCount, spotCount})}
    />
  );
}
