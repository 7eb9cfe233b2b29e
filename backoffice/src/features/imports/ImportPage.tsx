import {IMPORT_KINDS} from '@michikusa/core/contract/staff/imports';
import {Tab, Tabs} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Link, useParams} from 'react-router-dom';
import {Page} from '../../components/Page';
import {CourseImport} from './CourseImport';
import {SchoolImport} from './SchoolImport';
import {SpotImport} from './SpotImport';

const COMPONENT_BY_KIND = {
  schools: SchoolImport,
  spots: SpotImport,
  courses: CourseImport,
};

export function ImportPage() {
  const translate = useTranslate();
  const params = useParams();
  const activeKind =
    IMPORT_KINDS.find(kind => kind === params.kind) ?? IMPORT_KINDS[0];
  const ActiveImport = COMPONENT_BY_KIND[activeKind];
  return (
    <Page title="imports.title" description="imports.description">
      <Tabs
        value={activeKind}

        aria-label={translate('imports.kindTabs')}
      >
        {IMPORT_KINDS.map(kind => (
          <Tab
            key={kind}
            value={kind}
            label={translate(`imports.${kind}.tab`)}
            component={Link}
            to={`/imports/${kind}`}
          />
        ))}
      </Tabs>
      <ActiveImport />
    </Page>
  );
}
