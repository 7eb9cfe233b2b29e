import type {Home} from '@michikusa/core/contract/home';
import {toJapanDate, type IsoDate} from '@michikusa/core/rules/calendar';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export interface CachedHome extends Home {
  /** The phone's date at the request, which tells when the cached figures belong to an earlier day. */
  fetchedOn: IsoDate;
}

export function useHome() {
  const {api, clock} = useRuntime();
  return useScreenQuery({
    queryKey: ['home'],
    async queryFn(): Promise<CachedHome> {
      const fetchedOn = toJapanDate(clock.now());
      return {...(await api.home.getHome()), fetchedOn};
    },
  });
}
