import {
  Box,
  List,
  ListItem,
  ListItemButton,
  ListItemText,
  Typography,
} from '@mui/material';
import {useTranslate} from 'react-admin';
import {NavLink} from 'react-router-dom';
import {Brand} from './Brand';
import {useMenuItems} from './useMenuItems';

const LINK_STYLE = {
  gap: 1.5,
  py: 0.25,
  borderRadius: 999,
  '&.active': {bgcolor: 'primary.main', color: 'primary.contrastText'},
};

export function Navigation({onNavigate}: {onNavigate: () => void}) {
  const translate = useTranslate();
  const items = useMenuItems();
  const sections = [...new Set(items.map(item => item.section))];
  const hasNestedItem = (path: string) =>
    items.some(item => item.path.startsWith(`${path}/`));
  return (
    <Box component="nav" aria-label={translate('layout.menu')} p={2}>
      <Box p={1}>
        <Brand />
      </Box>
      {sections.map(section => (
        <Box key={section} mt={1.5}>
          <Typography
            id={`menu-${section}`}
            variant="caption"
            color="textSecondary"
            px={2}
          >
            {translate(`layout.sections.${section}`)}
          </Typography>
          <List dense disablePadding aria-labelledby={`menu-${section}`}>
            {items
              .filter(item => item.section === section)
              .map(({path, label, icon: Icon}) => (
                <ListItem key={path} disablePadding>
                  <ListItemButton
                    component={NavLink}
                    to={path}
                    end={hasNestedItem(path)}
                    onClick={onNavigate}
                    sx={LINK_STYLE}
                  >
                    <Icon />
                    <ListItemText
                      primary={translate(label, {smart_count: 2})}
                    />
                  </ListItemButton>
                </ListItem>
              ))}
          </List>
        </Box>
      ))}
    </Box>
  );
}
