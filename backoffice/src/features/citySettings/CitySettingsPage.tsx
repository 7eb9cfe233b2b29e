import {citySettingsSchema} from '@michikusa/core/contract/staff/citySettings';
import {Stack, Typography} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useTranslate} from 'react-admin';
import {Page} from '../../components/Page';
import {QueryState} from '../../components/QueryState';
import {RecordForm} from '../../forms/RecordForm';
import {saveSettings, settingsQuery} from './settingsApi';
import {SETTINGS_SECTIONS, SettingsCard} from './settingsSections';

export function CitySettingsPage() {
  const translate = useTranslate();
  const query = useQuery(settingsQuery);
  return (
    <Page title="citySettings.title" description="form.requiredHint">
      <QueryState query={query}>
        {settings => (
          <RecordForm
            key={settings.version}
            schema={citySettingsSchema}
            record={settings}
            onSave={saveSettings}
            actions={
              <Typography variant="body2" color="textSecondary" px={1.5}>
                {translate('citySettings.termsVersion', {
                  version: settings.termsVersion,
                })}
              </Typography>
            }
          >
            <Stack gap={2}>
              {SETTINGS_SECTIONS.map(section => (
                <SettingsCard key={section.name} section={section} />
              ))}
            </Stack>
          </RecordForm>
        )}
      </QueryState>
    </Page>
  );
}
