import {
  suspensionSchema,
  type WalkerSummary,
} from '@michikusa/core/contract/staff/helpDesk';
import {ConfirmButton, FormButton} from '../../../forms/actionButtons';
import {walkerApi} from '../helpDeskApi';
import {ReasonInput} from './ReasonInput';

export function RankingExclusionButton({walker}: {walker: WalkerSummary}) {
  const {id, isExcludedFromRankings} = walker;
  const action = isExcludedFromRankings ? 'include' : 'exclude';
  return (
    <ConfirmButton
      label={`helpDesk.exclusion.${action}`}
      message={`helpDesk.exclusion.${action}Message`}
      onConfirm={() =>
        walkerApi.setRankingExclusion({
          params: {id},
          body: {isExcluded: !isExcludedFromRankings},
        })
      }
    />
  );
}

export function SuspensionButton({walker}: {walker: WalkerSummary}) {
  const params = {id: walker.id};
  return walker.isSuspended ? (
    <ConfirmButton
      label="helpDesk.suspension.reinstate"
      message="helpDesk.suspension.reinstateMessage"
      onConfirm={() => walkerApi.reinstateWalker({params})}
    />
  ) : (
    <FormButton
      title="helpDesk.suspension.suspend"
      description="helpDesk.suspension.description"
      submitLabel="helpDesk.suspension.suspend"
      buttonProps={{color: 'error'}}
      schema={suspensionSchema}
      onSubmit={body => walkerApi.suspendWalker({params, body})}
    >
      <ReasonInput helperText="helpDesk.suspension.reasonHint" autoFocus />
    </FormButton>
  );
}
