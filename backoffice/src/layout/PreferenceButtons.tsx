import DarkModeOutlined from '@mui/icons-material/DarkModeOutlined';
import LightModeOutlined from '@mui/icons-material/LightModeOutlined';
import Translate from '@mui/icons-material/Translate';
import {Button, IconButton, Tooltip} from '@mui/material';
import {useLocaleState, useTheme, useTranslate} from 'react-admin';

export function PreferenceButtons() {
  const translate = useTranslate();
  const [locale, setLocale] = useLocaleState();
  const [colorScheme, setColorScheme] = useTheme();
  const otherLocale = locale === 'ja' ? 'en' : 'ja';
  const isDark = colorScheme === 'dark';
  return (
    <>
      <Button
        lang={otherLocale}
        startIcon={<Translate />}
        onClick={() => setLocale(otherLocale)}
      >
        {translate('layout.otherLanguage')}
      </Button>
      <Tooltip
        title={translate(isDark ? 'layout.useLightMode' : 'layout.useDarkMode')}
      >
        <IconButton onClick={() => setColorScheme(isDark ? 'light' : 'dark')}>
          {isDark ? <LightModeOutlined /> : <DarkModeOutlined />}
        </IconButton>
      </Tooltip>
    </>
  );
}
