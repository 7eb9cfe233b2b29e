import {TextInput} from 'react-admin';
import {Columns} from '../../../components/Columns';
import {SectionCard} from '../../../components/SectionCard';
import {ImageUploadInput} from '../../../forms/ImageUploadInput';
import {ItemList, useItemList} from '../../../forms/ItemList';
import {NumericInput} from '../../../forms/NumericInput';
import {ParagraphInput} from '../../../forms/ParagraphInput';

export function MilestonesCard() {
  const list = useItemList('milestones');
  return (
    <SectionCard
      title="fields.milestones"
      description="publishing.course.milestonesHint"
    >
      <ItemList
        list={list}
        itemLabel="publishing.course.milestone"
        addLabel="publishing.course.addMilestone"
        onAdd={() =>
          list.append({title: '', atM: null, description: '', imageId: null})
        }
      >
        {source => (
          <>
            <Columns rowGap={0}>
              <TextInput
                source={`${source}.title`}
                label="fields.name"
                isRequired
              />
              <NumericInput
                source={`${source}.atM`}
                label="fields.atM"
                isRequired
              />
            </Columns>
            <ParagraphInput
              source={`${source}.description`}
              label="fields.description"
              minRows={2}
            />
            <ImageUploadInput source={`${source}.imageId`} />
          </>
        )}
      </ItemList>
    </SectionCard>
  );
}
