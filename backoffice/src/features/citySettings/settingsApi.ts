import {
  citySettingsRoutes,
  type CitySettingsInput,
} from '@michikusa/core/contract/staff/citySettings';
import {queryOptions} from '@tanstack/react-query';
import {createApi} from '../../api/client';
import {queryClient} from '../../api/queryClient';

const settingsApi = createApi(citySettingsRoutes);

export const settingsQuery = queryOptions({
  queryKey: ['citySettings'],
  queryFn: () => settingsApi.getSettings(),
  gcTime: 0,
});

export async function saveSettings(body: CitySettingsInput): Promise<void> {
  await settingsApi.saveSettings({body});
  await queryClient.invalidateQueries();
}
