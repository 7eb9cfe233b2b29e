import {cityRoutes} from '@michikusa/core/contract/city';
import {useQuery} from '@tanstack/react-query';
import {createApi} from '../../api/client';

const cityApi = createApi(cityRoutes);

export function useAreasQuery() {
  return useQuery({
    queryKey: ['city'],
    queryFn: () => cityApi.getCity(),
    select: city => city.areas,
  });
}
