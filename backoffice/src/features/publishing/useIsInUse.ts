import type {ContentRecord} from '@michikusa/core/contract/staff/content';
import {useRecordContext} from 'react-admin';

/** Whether walkers' records depend on the content being edited. */
export function useIsInUse(): boolean {
  return Boolean(useRecordContext<ContentRecord>()?.usageCount);
}
