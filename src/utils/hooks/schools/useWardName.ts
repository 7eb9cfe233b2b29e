import {useCity} from '../city/useCity';
import {useLocalizedName} from '../city/useLocalizedName';

/** Localises a school's ward where it matches one of the city's areas. */
export function useWardName() {
  const areas = useCity().data?.areas;
  const getLocalizedName = useLocalizedName();
  return (ward: string) => {
    const area = areas?.find(candidate => candidate.name === ward);
    return area ? getLocalizedName(area) : ward;
  };
}
