import AccountCircleOutlined from '@mui/icons-material/AccountCircleOutlined';
import {Button, Menu, MenuItem, Typography} from '@mui/material';
import {useState} from 'react';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {useStaffSession} from '../auth/session';
import {useSignOut} from '../auth/useSignOut';

// On a phone only the icon is shown, which keeps the header on one line.
const BUTTON_STYLE = {
  gap: 1,
  minWidth: 0,
  maxWidth: '16rem',
  px: {xs: 1, sm: 2},
  borderWidth: {xs: 0, sm: 1},
};

export function AccountMenu() {
  const translate = useTranslate();
  const signOut = useSignOut();
  const {name} = useStaffSession();
  const [anchor, setAnchor] = useState<HTMLElement | null>(null);
  const closeMenu = () => setAnchor(null);

  return (
    <>
      <Button
        variant="outlined"
        aria-haspopup="menu"
        aria-expanded={anchor !== null}
        aria-label={name}
        sx={BUTTON_STYLE}
        onClick={event => setAnchor(event.currentTarget)}
      >
        <AccountCircleOutlined />
        <Typography
          component="span"
          variant="inherit"
          noWrap
          display={{xs: 'none', sm: 'block'}}
        >
          {name}
        </Typography>
      </Button>
      <Menu open={anchor !== null} anchorEl={anchor} onClose={closeMenu}>
        <MenuItem component={Link} to="/change-password" onClick={closeMenu}>
          {translate('layout.changePassword')}
        </MenuItem>
        <MenuItem onClick={signOut}>{translate('layout.signOut')}</MenuItem>
      </Menu>
    </>
  );
}
