import type {ContentRecord} from '@michikusa/core/contract/staff/content';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {RecordContextProvider, useNotify, useTranslate} from 'react-admin';
import {Navigate, useParams} from 'react-router-dom';
import {sendRequest} from '../../api/client';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Page} from '../../components/Page';
import {QueryState} from '../../components/QueryState';
import {ExtensionSlot} from '../ExtensionSlot';
import {ContentActions} from './ContentActions';
import {ContentForm} from './ContentForm';
import type {ContentKind} from './contentKind';

type NamedRecord = ContentRecord & {title?: string; name?: string};

export function ContentEditPage({kind}: {kind: ContentKind}) {
  const translate = useTranslate();
  const notify = useNotify();
  const {id = ''} = useParams();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const query = useQuery({
    queryKey: [kind.name, 'edit', id],
    queryFn: async () =>
      (await sendRequest(kind.routes.get, {params: {id}})) as NamedRecord,
    // A cached copy would open the form on a stale version.
    gcTime: 0,
  });
  const version = query.data?.version;
  const deletion = useMutation({
    mutationFn: () =>
      sendRequest(kind.routes.delete, {params: {id}, query: {version}}),
    onSuccess: () => notify('publishing.deleted'),
  });
  const listPath = `/${kind.name}`;
  const title =
    query.data?.title ?? query.data?.name ?? `resources.${kind.name}.name`;

  if (deletion.isSuccess) {
    return <Navigate replace to={listPath} />;
  }
  return (
    <Page title={title} backPath={listPath}>
      <QueryState query={query}>
        {record => (
          <RecordContextProvider value={record}>
            <ExtensionSlot slot="editPanels" />
            <ContentForm
              key={version}
              kind={kind}
              record={record}
              onSave={values =>
                sendRequest(kind.routes.update, {
                  params: {id},
                  body: {...values, version},
                })
              }
              actions={
                <ContentActions
                  kind={kind}
                  record={record}
                  onDelete={() => setIsConfirmingDeletion(true)}
                />
              }
            />
          </RecordContextProvider>
        )}
      </QueryState>
      {isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          title={translate('publishing.deleteTitle', {title})}
          message={translate(`resources.${kind.name}.deleteMessage`, {
            _: translate('publishing.deleteMessage'),
          })}
          confirmLabel="ra.action.delete"
          onConfirm={deletion.mutateAsync}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Page>
  );
}
