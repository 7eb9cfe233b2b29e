import MenuIcon from '@mui/icons-material/Menu';
import {
  Box,
  Button,
  Drawer,
  IconButton,
  Stack,
  Typography,
  useMediaQuery,
} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {Suspense, useRef, useState, type PropsWithChildren} from 'react';
import {useRefresh, useTranslate} from 'react-admin';
import {Navigate, useLocation} from 'react-router-dom';
import {getCityName, SessionContext, sessionQuery} from '../auth/session';
import {SessionExpiredDialog} from '../auth/SessionExpiredDialog';
import {ErrorAlert, LoadingState} from '../components/QueryState';
import {SETUP_PATH} from '../features/feature';
import {useLanguage} from '../i18n/useLanguage';
import {AccountMenu} from './AccountMenu';
import {Navigation} from './Navigation';
import {PreferenceButtons} from './PreferenceButtons';
import {PublicPage} from './PublicPage';

const DRAWER_STYLE = {width: '16.5rem', maxWidth: '88vw', flexShrink: 0};
const SKIP_BUTTON_STYLE = {
  position: 'fixed',
  top: -100,
  left: 16,
  zIndex: 'tooltip',
  '&:focus': {top: 16},
};

export function ConsoleLayout({children}: PropsWithChildren) {
  const translate = useTranslate();
  const language = useLanguage();
  const refresh = useRefresh();
  const {pathname} = useLocation();
  const {data: session, error} = useQuery(sessionQuery);
  const isWide = useMediaQuery(theme => theme.breakpoints.up('md'), {
    noSsr: true,
  });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const mainRef = useRef<HTMLElement>(null);
  const closeMenu = () => setIsMenuOpen(false);

  if (!session) {
    return error ? (
      <PublicPage title="errorPages.unavailableTitle">
        <ErrorAlert error={error} onRetry={refresh} />
      </PublicPage>
    ) : (
      <LoadingState />
    );
  }
  if (!session.city && pathname !== SETUP_PATH) {
    return <Navigate replace to={SETUP_PATH} />;
  }
  return (
    <SessionContext value={session}>
      {session.isExpired && <SessionExpiredDialog />}
      <Stack direction="row" minHeight="100vh">
        <Button
          variant="contained"
          sx={SKIP_BUTTON_STYLE}
          onClick={() => mainRef.current?.focus()}
        >
          {translate('ra.navigation.skip_nav')}
        </Button>
        <Drawer
          variant={isWide ? 'permanent' : 'temporary'}
          open={isMenuOpen}
          onClose={closeMenu}
          sx={DRAWER_STYLE}
          slotProps={{
            paper: {
              sx: DRAWER_STYLE,
              'aria-label': isWide ? undefined : translate('layout.menu'),
            },
          }}
        >
          <Navigation onNavigate={closeMenu} />
        </Drawer>
        <Box
          flex={1}
          minWidth={0}
          maxWidth="85rem"
          mx="auto"
          px={{xs: 2, md: 4}}
        >
          <Stack
            component="header"
            direction="row"
            alignItems="center"
            flexWrap="wrap"
            gap={{sm: 1}}
            py={2}
          >
            {!isWide && (
              <IconButton
                aria-label={translate('layout.menu')}
                onClick={() => setIsMenuOpen(true)}
              >
                <MenuIcon />
              </IconButton>
            )}
            <Typography
              fontWeight="bold"
              color="textSecondary"
              flex="1 1 3rem"
              noWrap
            >
              {getCityName(session, language)}
            </Typography>
            <PreferenceButtons />
            <AccountMenu />
          </Stack>
          <Box component="main" ref={mainRef} tabIndex={-1} pb={8}>
            <Suspense fallback={<LoadingState />}>{children}</Suspense>
          </Box>
        </Box>
      </Stack>
    </SessionContext>
  );
}
