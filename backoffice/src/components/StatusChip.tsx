import {Chip} from '@mui/material';
import {useTranslate} from 'react-admin';

export type StatusTone = 'default' | 'info' | 'success' | 'warning' | 'error';

export function StatusChip({label, tone}: {label: string; tone: StatusTone}) {
  const translate = useTranslate();
  return <Chip size="small" color={tone} label={translate(label)} />;
}
