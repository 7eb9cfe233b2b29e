import type {SchoolWithProgress} from '../../helpers/schoolProgress';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

// For a school that was added between the two replies.
const NO_PROGRESS = {estimatedYen: 0, targetYen: null};

export function useSchools() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['schools'],
    async queryFn(): Promise<SchoolWithProgress[]> {
      const [{schools}, progress] = await Promise.all([
        api.schools.listSchools(),
        api.schools.listSchoolProgress(),
      ]);
      const progressById = new Map(progress.schools.map(row => [row.id, row]));
      return schools.map(school => ({
        ...school,
        ...(progressById.get(school.id) ?? NO_PROGRESS),
      }));
    },
  });
}
