import {Admin, CustomRoutes, Resource} from 'react-admin';
import {Route} from 'react-router-dom';
import {createDataProvider} from './api/dataProvider';
import {queryClient} from './api/queryClient';
import {createAuthProvider} from './auth/authProvider';
import {RequireRole} from './auth/RequireRole';
import {SignInPage} from './auth/SignInPage';
import {LoadingState} from './components/QueryState';
import {FEATURES} from './features';
import {FeaturesContext} from './features/feature';
import {DashboardPage} from './features/reports/DashboardPage';
import {i18nProvider, registerTranslations} from './i18n/i18nProvider';
import {ConsoleLayout} from './layout/ConsoleLayout';
import {AccessDeniedPage, CrashPage, NotFoundPage} from './layout/errorPages';
import {preferenceStore} from './preferenceStore';
import {darkTheme, lightTheme} from './theme/themes';

const resources = FEATURES.flatMap(feature => feature.resources ?? []);
const pages = FEATURES.flatMap(feature => feature.pages ?? []);
const publicPages = FEATURES.flatMap(feature => feature.publicPages ?? []);
const dataProvider = createDataProvider(resources);
const authProvider = createAuthProvider(resources);
registerTranslations(FEATURES.map(feature => feature.translations));

export function App() {
  return (
    <FeaturesContext value={FEATURES}>
      <Admin
        disableTelemetry
        requireAuth
        authProvider={authProvider}
        dataProvider={dataProvider}
        i18nProvider={i18nProvider}
        queryClient={queryClient}
        store={preferenceStore}
        lightTheme={lightTheme}
        darkTheme={darkTheme}
        layout={ConsoleLayout}
        loginPage={SignInPage}
        dashboard={DashboardPage}
        loading={LoadingState}
        catchAll={NotFoundPage}
        accessDenied={AccessDeniedPage}
        authenticationError={CrashPage}
        error={CrashPage}
      >
        {resources.map(({routes, ...resource}) => (
          <Resource key={resource.name} {...resource} />
        ))}
        <CustomRoutes>
          {pages.map(({path, roles, component: Component}) => (
            <Route
              key={path}
              path={path}
              element={
                <RequireRole roles={roles}>
                  <Component />
                </RequireRole>
              }
            />
          ))}
        </CustomRoutes>
        <CustomRoutes noLayout>
          {publicPages.map(({path, component: Component}) => (
            <Route key={path} path={path} element={<Component />} />
          ))}
        </CustomRoutes>
      </Admin>
    </FeaturesContext>
  );
}
