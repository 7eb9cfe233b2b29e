import {useCity} from './useCity';
import {useLocalizedName} from './useLocalizedName';

export function useAreaName(areaId: string | null): string | undefined {
  const getLocalizedName = useLocalizedName();
  const area = useCity().data?.areas.find(({id}) => id === areaId);
  return area && getLocalizedName(area);
}
