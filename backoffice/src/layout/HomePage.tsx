import {use} from 'react';
import {Navigate} from 'react-router-dom';
import {useStaffSession} from '../auth/session';
import {FeaturesContext} from '../features/feature';
import {NotFoundPage} from './errorPages';
import {useMenuItems} from './useMenuItems';

export function HomePage() {
  const {role} = useStaffSession();
  const firstMenuItem = useMenuItems().find(item => item.path !== '/');
  const dashboard = use(FeaturesContext)
    .map(feature => feature.dashboard)
    .find(page => page?.roles.includes(role));
  if (dashboard) {
    return <dashboard.component />;
  }
  return firstMenuItem ? (
    <Navigate replace to={firstMenuItem.path} />
  ) : (
    <NotFoundPage />
  );
}
