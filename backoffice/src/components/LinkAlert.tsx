import {Alert, Button} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';

interface LinkAlertProps {
  message: string;
  linkLabel: string;
  path: string;
}

/** Says what waits for staff, and links to the page where it is done. */
export function LinkAlert({message, linkLabel, path}: LinkAlertProps) {
  const translate = useTranslate();
  const link = (
    <Button component={Link} to={path} color="inherit" size="small">
      {translate(linkLabel)}
    </Button>
  );
  return (
    <Alert role="status" severity="warning" action={link}>
      {translate(message)}
    </Alert>
  );
}
