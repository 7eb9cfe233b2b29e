import type {NameReport} from '@michikusa/core/contract/rankings';
import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

export function useNameReport() {
  const {api} = useRuntime();
  return useMutation({
    mutationFn: (body: NameReport) => api.rankings.reportName({body}),
  });
}
