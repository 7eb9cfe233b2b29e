import {use} from 'react';
import {useStaffSession} from '../auth/session';
import {
  FeaturesContext,
  MENU_SECTIONS,
  type MenuItem,
} from '../features/feature';

/** The signed-in role's menu items, in display order. There are none before the first set-up. */
export function useMenuItems(): MenuItem[] {
  const {role, city} = useStaffSession();
  const items = use(FeaturesContext)
    .flatMap(feature => feature.menuItems ?? [])
    .filter(item => city !== null && item.roles.includes(role));
  return MENU_SECTIONS.flatMap(section =>
    items.filter(item => item.section === section),
  );
}
