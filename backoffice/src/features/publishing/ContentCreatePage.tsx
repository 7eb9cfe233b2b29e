import {PUBLISHING_ROLES} from '@michikusa/core/contract/staff/roles';
import {useLocation} from 'react-router-dom';
import {sendRequest} from '../../api/client';
import {RequireRole} from '../../auth/RequireRole';
import {Page} from '../../components/Page';
import {ContentForm} from './ContentForm';
import {DRAFT_VALUES, type ContentKind} from './contentKind';

export function ContentCreatePage({kind}: {kind: ContentKind}) {
  const copiedValues = useLocation().state?.copiedValues;
  return (
    <RequireRole roles={PUBLISHING_ROLES}>
      <Page title={`resources.${kind.name}.create`} backPath={`/${kind.name}`}>
        <ContentForm
          kind={kind}
          record={{
            ...kind.defaultValues,
            ...copiedValues,
            ...DRAFT_VALUES,
            usageCount: 0,
          }}
          onSave={body => sendRequest(kind.routes.create, {body})}
        />
      </Page>
    </RequireRole>
  );
}
