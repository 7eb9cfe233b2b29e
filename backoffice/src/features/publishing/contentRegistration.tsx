import {PUBLISHING_ROLES} from '@michikusa/core/contract/staff/roles';
import type {FeatureResource, MenuItem} from '../feature';
import {ContentCreatePage} from './ContentCreatePage';
import {ContentEditPage} from './ContentEditPage';
import type {ContentKind} from './contentKind';
import {ContentListPage} from './ContentListPage';

export function createContentMenuItem({
  name,
  section,
  icon,
}: ContentKind): MenuItem {
  return {
    section,
    icon,
    path: `/${name}`,
    label: `resources.${name}.name`,
    roles: PUBLISHING_ROLES,
  };
}

export function createContentResource(kind: ContentKind): FeatureResource {
  // Without the keys, React would carry one kind's page state over to the next.
  return {
    name: kind.name,
    routes: kind.routes,
    list: <ContentListPage key={kind.name} kind={kind} />,
    create: <ContentCreatePage key={kind.name} kind={kind} />,
    edit: <ContentEditPage key={kind.name} kind={kind} />,
  };
}
