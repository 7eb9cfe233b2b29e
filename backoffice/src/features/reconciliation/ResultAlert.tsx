import type {LatestResult} from '@michikusa/core/contract/staff/reconciliation';
import {Alert, type AlertColor} from '@mui/material';
import type {ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {useFormatters} from '../../i18n/useFormatters';

function getAppearance(result: LatestResult | null): {
  severity: AlertColor;
  message: string;
} {
  if (!result) {
    return {severity: 'info', message: 'reconciliation.status.notRun'};
  }
  if (result.differenceCount > 0) {
    return {severity: 'error', message: 'reconciliation.status.different'};
  }
  return result.isOverdue
    ? {severity: 'warning', message: 'reconciliation.status.overdue'}
    : {severity: 'success', message: 'reconciliation.status.clean'};
}

interface ResultAlertProps {
  result: LatestResult | null;
  children?: ReactNode;
}

export function ResultAlert({result, children}: ResultAlertProps) {
  const translate = useTranslate();
  const {formatAmount, formatDateTime} = useFormatters();
  const {severity, message} = getAppearance(result);
  const values = result && {
    time: formatDateTime(result.finishedAt),
    walkerCount: formatAmount(result.walkerCount),
    differenceCount: formatAmount(result.differenceCount),
  };
  return (
    <Alert severity={severity} role="status">
      {translate(message, {...values})} {children}
    </Alert>
  );
}
