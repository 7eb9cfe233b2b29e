import {
  PUBLICATION_STATUSES,
  type Publication,
  type PublicationStatus,
} from '@michikusa/core/contract/staff/content';
import {StatusChip, type StatusTone} from '../../components/StatusChip';
import {ChoiceInput} from '../../forms/ChoiceInput';
import {JapanDateTimeField} from '../../lists/JapanDateTimeField';
import {ListPage} from '../../lists/ListPage';
import {RecordLinkField} from '../../lists/RecordLinkField';
import {SearchFilter} from '../../lists/SearchFilter';
import {NumberColumn, TableColumn} from '../../lists/tableColumns';
import type {ContentKind} from './contentKind';

const STATUS_TONES: Record<PublicationStatus, StatusTone> = {
  draft: 'default',
  scheduled: 'info',
  published: 'success',
};
const STATUS_CHOICES = PUBLICATION_STATUSES.map(id => ({
  id,
  name: `values.publicationStatus.${id}`,
}));

export function ContentListPage({kind}: {kind: ContentKind}) {
  const {name, isPublishable} = kind;
  const titleSource = isPublishable ? 'title' : 'name';
  return (
    <ListPage
      title={`resources.${name}.name`}
      description={`resources.${name}.description`}
      createLabel={`resources.${name}.create`}
      emptyMessage={`resources.${name}.empty`}
      sort={
        isPublishable
          ? {field: 'publishAt', order: 'DESC'}
          : {field: 'name', order: 'ASC'}
      }
      filters={
        <>
          <SearchFilter />
          {isPublishable && (
            <ChoiceInput
              source="status"
              label="fields.status"
              choices={STATUS_CHOICES}
              emptyLabel="common.all"
            />
          )}
          {kind.filters}
        </>
      }
    >
      <TableColumn
        source={titleSource}
        label={`fields.${titleSource}`}
        field={RecordLinkField}
        sx={{minWidth: 180}}
      />
      {isPublishable && (
        <TableColumn<Publication>
          label="fields.status"
          render={({status}) => (
            <StatusChip
              label={`values.publicationStatus.${status}`}
              tone={STATUS_TONES[status]}
            />
          )}
        />
      )}
      {isPublishable && (
        <TableColumn
          source="publishAt"
          label="fields.publishAt"
          field={JapanDateTimeField}
        />
      )}
      {kind.columns}
      <NumberColumn
        source="usageCount"
        label={`resources.${name}.usage`}
        disableSort
      />
    </ListPage>
  );
}
