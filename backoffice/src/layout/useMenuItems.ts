import {use} from 'react';
import {useStaffSession} from '../auth/session';
import {
  FeaturesContext,
  MENU_SECTIONS,
  type MenuItem,
} from '../features/feature';

/** The signed-in role's menu items, in display order. */
export function useMenuItems(): MenuItem[] {
  const {role} = useStaffSession();
  const items = use(FeaturesContext)
    .flatMap(feature => feature.menuItems ?? [])
    .filter(item => item.roles.includes(role));
  return MENU_SECTIONS.flatMap(section =>
    items.filter(item => item.section === section),
  );
}
