import type {ComponentType, ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {FormSchema} from '../../forms/useSchemaResolver';
import type {MenuItem, ResourceRoutes} from '../feature';

/** What differs between the kinds of content. Texts are under `resources.<name>`. */
export interface ContentKind extends Pick<MenuItem, 'section' | 'icon'> {
  name: string;
  routes: Required<ResourceRoutes>;
  schema: FormSchema;
  defaultValues: FieldValues;
  /** The form's cards. */
  Inputs: ComponentType;
  /** The list's columns between the title and the usage count. */
  columns: ReactNode;
  filters?: ReactNode;
  /** True if it has a title and is drafted, scheduled and published. Otherwise it has only a name. */
  isPublishable: boolean;
  isDeletableInUse?: boolean;
  /** The reason, as a translation key, why the record's publication cannot change. */
  getLockMessage?: (record: FieldValues) => string | undefined;
  isReadOnly?: (record: FieldValues) => boolean;
  /** Removes what a copy must not share with its original. */
  prepareCopy?: (record: FieldValues) => FieldValues;
}

export const DRAFT_VALUES = {status: 'draft', publishAt: null};
