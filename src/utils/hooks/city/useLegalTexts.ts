import {getCurrentLanguage} from '../../i18n';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useLegalTexts() {
  const {api} = useRuntime();
  const language = getCurrentLanguage();
  return useScreenQuery({
    queryKey: ['legalTexts', language],
    queryFn: () => api.city.getLegalTexts({query: {language}}),
  });
}
