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
import {useTranslate} from 'react-admin';
import {Navigate, useLocation} from 'react-router-dom';
import {SessionContext, sessionQuery} from '../auth/session';
import {SessionExpiredDialog} from '../auth/SessionExpiredDialog';
import {LoadingState} from '../components/QueryState';
import {SETUP_PATH} from '../features/feature';
import {useLanguage} from '../i18n/useLanguage';
import {AccountMenu} from './AccountMenu';
import {Navigation} from './Navigation';
import {PreferenceButtons} from './PreferenceButtons';

const DRAWER_STYLE = {width: 264, flexShrink: 0};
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
  const {pathname} = useLocation();
  const {data: session} = useQuery(sessionQuery);
  const isWide = useMediaQuery(theme => theme.breakpoints.up('md'), {
    noSsr: true,
  });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const mainRef = useRef<HTMLElement>(null);
  const closeMenu = () => setIsMenuOpen(false);

  if (!session) {
    return <LoadingState />;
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
          maxWidth={1360}
          mx="auto"
          px={{xs: 2, md: 4}}
        >
          <Stack
            component="header"
            direction="row"
            alignItems="center"
            flexWrap="wrap"
            gap={1}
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
            <Typography fontWeight="bold" color="textSecondary" flexGrow={1}>
              {(language === 'en' && session.city?.nameEn) ||
                session.city?.name}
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
