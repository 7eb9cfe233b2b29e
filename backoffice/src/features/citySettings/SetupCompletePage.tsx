import {ADMINISTRATOR_ROLES} from '@michikusa/core/contract/staff/roles';
import {Button} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Link, Navigate} from 'react-router-dom';
import {useHasRole} from '../../auth/session';
import {Page} from '../../components/Page';
import {SectionCard} from '../../components/SectionCard';

const NEXT_RESOURCES = ['schools', 'staff', 'courses', 'notices'];

export function SetupCompletePage() {
  const translate = useTranslate();
  if (!useHasRole(ADMINISTRATOR_ROLES)) {
    return <Navigate replace to="/" />;
  }
  return (
    <Page title="setup.completeTitle" description="setup.completeDescription">
      {NEXT_RESOURCES.map(name => (
        <SectionCard
          key={name}
          title={`resources.${name}.name`}
          description={`setup.nextSteps.${name}`}
          actions={
            <Button variant="outlined" component={Link} to={`/${name}`}>
              {translate('setup.open', {
                page: translate(`resources.${name}.name`),
              })}
            </Button>
          }
        />
      ))}
    </Page>
  );
}
