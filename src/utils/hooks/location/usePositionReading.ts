import type {ReportedFix} from '@michikusa/core/rules/arrival';
import {useMutation} from '@tanstack/react-query';
import {readCurrentFix} from '../../../services/walks/positionFixes';
import {useRuntime} from '../common/useRuntime';

/** Reads the position once, on request. A query would store it in the phone's cache. */
export function usePositionReading(onFix: (fix: ReportedFix) => void) {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: () => readCurrentFix(runtime),
    onSuccess: fix => onFix(fix),
  });
}
