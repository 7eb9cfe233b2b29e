import type {ApiError} from '@michikusa/core/contract/errors';
import type {
  ImportedCourse,
  ImportedSchool,
  ImportedSpot,
} from '@michikusa/core/contract/staff/imports';
import type {CourseOptions} from '../courses/parseCourses';
import type {FileSummary} from '../parsedFile';

export interface RecordByKind {
  schools: ImportedSchool;
  spots: ImportedSpot;
  courses: ImportedCourse;
}

export type ParseOptions =
  | {kind: 'schools'; city?: string}
  | {kind: 'spots'}
  | ({kind: 'courses'} & CourseOptions);

export type ParseRequest = ParseOptions & {bytes: Uint8Array};

export type ParseReply<Value> =
  | {file: FileSummary<Value>}
  | {error: Pick<ApiError, 'code' | 'message' | 'details'>};
