import AccountCircleOutlined from '@mui/icons-material/AccountCircleOutlined';
import {Button, Menu, MenuItem} from '@mui/material';
import {useState} from 'react';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {useStaffSession} from '../auth/session';
import {useSignOut} from '../auth/useSignOut';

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
        startIcon={<AccountCircleOutlined />}
        onClick={event => setAnchor(event.currentTarget)}
      >
        {name}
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
