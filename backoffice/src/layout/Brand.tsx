import {Stack, Typography} from '@mui/material';
import {useTranslate} from 'react-admin';
import logoUrl from '../../../src/assets/logo.svg';

export function Brand() {
  const translate = useTranslate();
  return (
    <Stack direction="row" alignItems="center" gap={1.5}>
      <img src={logoUrl} alt="" width={44} height={44} />
      <div>
        <Typography variant="h2" component="p">
          {translate('layout.productName')}
        </Typography>
        <Typography variant="caption" component="p" color="textSecondary">
          {translate('layout.consoleName')}
        </Typography>
      </div>
    </Stack>
  );
}
