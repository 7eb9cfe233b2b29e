import {TextField} from '@mui/material';
import {useTranslate} from 'react-admin';

interface ReportSelectProps {
  label: string;
  value: string;
  choices: {id: string; title: string}[];
  onChange: (id: string) => void;
}

/** Chooses what a page reports on, from its header. */
export function ReportSelect({
  label,
  value,
  choices,
  onChange,
}: ReportSelectProps) {
  const translate = useTranslate();
  return (
    <TextField
      select
      value={value}
      onChange={event => onChange(event.target.value)}
      slotProps={{
        select: {native: true},
        htmlInput: {'aria-label': translate(label)},
      }}
      sx={{width: 'auto', minWidth: 180, maxWidth: 420, m: 0}}
    >
      {choices.map(({id, title}) => (
        <option key={id} value={id}>
          {title}
        </option>
      ))}
    </TextField>
  );
}
