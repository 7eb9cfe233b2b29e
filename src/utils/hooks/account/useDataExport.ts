import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

export function useDataExport() {
  const {api, deviceSystem, serverUrl, synchronizer} = useRuntime();
  return useMutation({
    async mutationFn() {
      await synchronizer.synchronize();
      const {url} = await api.account.createExportLink();
      await deviceSystem.openUrl(serverUrl + url);
    },
  });
}
