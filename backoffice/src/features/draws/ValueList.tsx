import {Stack} from '@mui/material';
import {LabelledValue} from '../../components/textParts';

/** `values` maps the translation key of each label to its text. */
export function ValueList({values}: {values: Record<string, string>}) {
  return (
    <Stack gap={1.5} sx={{overflowWrap: 'anywhere'}}>
      {Object.entries(values).map(([label, value]) => (
        <LabelledValue key={label} label={label}>
          {value}
        </LabelledValue>
      ))}
    </Stack>
  );
}
