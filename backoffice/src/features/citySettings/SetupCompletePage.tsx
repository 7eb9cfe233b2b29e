import {ADMINISTRATOR_ROLES} from '@michikusa/core/contract/staff/roles';
import {Button} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Link, Navigate} from 'react-router-dom';
import {useHasRole} from '../../auth/session';
import {Page} from '../../components/Page';
import {SectionCard} from '../../components/SectionCard';

const NEXT_STEPS = [
  {name: 'schools', title: 'resources.schools.name'},
  {name: 'settlements', title: 'settlement.title'},
  {name: 'staff', title: 'resources.staff.name'},
  {name: 'courses', title: 'resources.courses.name'},
  {name: 'notices', title: 'resources.notices.name'},
];

export function SetupCompletePage() {
  const translate = useTranslate();
  if (!useHasRole(ADMINISTRATOR_ROLES)) {
    return <Navigate replace to="/" />;
  }
  return (
    <Page title="setup.completeTitle" description="setup.completeDescription">
      {NEXT_STEPS.map(({name, title}) => (
        <SectionCard
          key={name}
          title={title}
          description={`setup.nextSteps.${name}`}
          actions={
            <Button variant="outlined" component={Link} to={`/${name}`}>
              {translate('setup.open', {page: translate(title)})}
            </Button>
          }
        />
      ))}
    </Page>
  );
}
