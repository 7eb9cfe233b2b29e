import {
  rewardInputSchema,
  staffRewardRoutes,
} from '@michikusa/core/contract/staff/rewards';
import RedeemOutlined from '@mui/icons-material/RedeemOutlined';
import {Translate} from 'react-admin';
import type {FieldValues} from 'react-hook-form';
import {Columns} from '../../../components/Columns';
import {ImageUploadInput} from '../../../forms/ImageUploadInput';
import {JapanDateTimeInput} from '../../../forms/JapanDateTimeInput';
import {NumericInput} from '../../../forms/NumericInput';
import {JapanDateTimeField} from '../../../lists/JapanDateTimeField';
import {NumberColumn, TableColumn} from '../../../lists/tableColumns';
import type {ContentKind} from '../contentKind';
import {BasicsCard} from '../inputs/BasicsCard';
import {useIsInUse} from '../useIsInUse';

function RewardInputs() {
  const hasEntries = useIsInUse();
  return (
    <BasicsCard
      textSource="description"
      isTextRequired
      isTitleLocked={hasEntries}
    >
      <ImageUploadInput source="imageId" />
      <Columns minColumnWidth={260} rowGap={0}>
        <JapanDateTimeInput
          source="drawAt"
          label="fields.drawAt"
          helperText="publishing.reward.drawAtHint"
          isRequired
          readOnly={hasEntries}
        />
        <NumericInput
          source="winnerCount"
          label="fields.winnerCount"
          isRequired
          readOnly={hasEntries}
        />
      </Columns>
    </BasicsCard>
  );
}

function isFinalized({drawStatus}: FieldValues): boolean {
  return drawStatus === 'drawn' || drawStatus === 'cancelled';
}

export const rewardKind: ContentKind = {
  name: 'rewards',
  section: 'giving',
  icon: RedeemOutlined,
  routes: staffRewardRoutes,
  schema: rewardInputSchema,
  defaultValues: {
    title: '',
    description: '',
    imageId: null,
    drawAt: null,
    winnerCount: 1,
  },
  Inputs: RewardInputs,
  columns: (
    <>
      <TableColumn
        source="drawAt"
        label="fields.drawAt"
        field={JapanDateTimeField}
        disableSort
      />
      <TableColumn
        label="publishing.reward.draw"
        render={reward =>
          reward.status === 'published' && (
            <Translate
              i18nKey={`publishing.reward.statuses.${reward.drawStatus}`}
            />
          )
        }
      />
      <NumberColumn
        source="winnerCount"
        label="fields.winnerCount"
        disableSort
      />
    </>
  ),
  isPublishable: true,
  isReadOnly: isFinalized,
  getLockMessage(reward) {
    if (isFinalized(reward)) {
      return 'errors.reward_finalized';
    }
    return reward.usageCount > 0 ? 'errors.reward_has_entries' : undefined;
  },
  prepareCopy: () => ({drawAt: null, drawStatus: 'open'}),
};
