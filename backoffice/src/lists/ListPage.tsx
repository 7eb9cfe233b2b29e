import Add from '@mui/icons-material/Add';
import {Button, Card} from '@mui/material';
import type {ReactNode} from 'react';
import {
  FilterLiveForm,
  useResourceContext,
  useTranslate,
  type ListControllerProps,
  type SortPayload,
} from 'react-admin';
import {Link} from 'react-router-dom';
import {Columns} from '../components/Columns';
import {Page, type PageProps} from '../components/Page';
import {ExtensionSlot} from '../features/ExtensionSlot';
import {PagedList} from './PagedList';
import {PagedTable} from './PagedTable';

interface ListPageProps
  extends
    PageProps,
    Pick<ListControllerProps, 'resource' | 'filter' | 'filterDefaultValues'> {
  /** `field` must be one of the list route's sort fields. */
  sort: SortPayload;
  emptyMessage: string;
  /** Adds a button that opens the resource's create page. */
  createLabel?: string;
  /** Inputs whose sources are fields of the list route's query, such as `SearchFilter`. */
  filters?: ReactNode;
}

/** A resource's paged list. `children` are `TableColumn` elements. */
export function ListPage({
  title,
  description,
  backPath,
  actions,
  emptyMessage,
  createLabel,
  filters,
  children,
  ...listProps
}: ListPageProps) {
  const translate = useTranslate();
  const resource = useResourceContext(listProps);
  const allActions = (
    <>
      <ExtensionSlot slot="listActions" />
      {actions}
      {createLabel && (
        <Button
          variant="contained"
          component={Link}
          to={`/${resource}/create`}
          startIcon={<Add />}
        >
          {translate(createLabel)}
        </Button>
      )}
    </>
  );
  return (
    <PagedList {...listProps}>
      <Page
        title={title}
        description={description}
        backPath={backPath}
        actions={allActions}
      >
        <Card sx={{p: {xs: 2, md: 3}}}>
          {filters && (
            <FilterLiveForm>
              <Columns minColumnWidth={170} rowGap={0}>
                {filters}
              </Columns>
            </FilterLiveForm>
          )}
          <PagedTable emptyMessage={emptyMessage}>{children}</PagedTable>
        </Card>
      </Page>
    </PagedList>
  );
}
