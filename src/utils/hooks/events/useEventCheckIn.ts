import {assertArrival, type ArrivalTarget} from '@michikusa/core/rules/arrival';
import {useMutation} from '@tanstack/react-query';
import {readCurrentFix} from '../../../services/walks/positionFixes';
import {useRuntime} from '../common/useRuntime';

export function useEventCheckIn(id: string) {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(place: ArrivalTarget) {
      const fix = await readCurrentFix(runtime);
      // A position away from the venue never leaves the phone.
      assertArrival(fix, place);
      return runtime.api.events.joinByCheckIn({params: {id}, body: fix});
    },
  });
}
