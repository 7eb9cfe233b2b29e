import type {StaffPrize} from '@michikusa/core/contract/staff/draws';
import {ADDRESS_RETENTION_DAYS} from '@michikusa/core/rules/prizes';
import {Button, Checkbox} from '@mui/material';
import {useState} from 'react';
import {useListContext, useTranslate} from 'react-admin';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {usePrizeDispatch} from './usePrizeDispatch';

// A batch must not include a prize that may be unsent: one that is not exported, or a deleted account's.
function isSelectable({
  status,
  accountStatus,
  isAddressLocked,
}: StaffPrize): boolean {
  return status === 'claimed' && isAddressLocked && accountStatus !== 'deleted';
}

/** Counts only the rows on the current page, so that nothing out of sight is dispatched. */
function usePrizeSelection() {
  const {
    data = [],
    selectedIds,
    onSelect,
    onToggleItem,
  } = useListContext<StaffPrize>();
  const selectableIds = data.filter(isSelectable).map(prize => prize.id);
  return {
    selectableIds,
    ids: selectableIds.filter(id => selectedIds?.includes(id)),
    onSelect,
    onToggleItem,
  };
}

export function SelectAllCheckbox() {
  const translate = useTranslate();
  const {selectableIds, ids, onSelect} = usePrizeSelection();
  return (
    <Checkbox
      disabled={selectableIds.length === 0}
      checked={ids.length > 0 && ids.length === selectableIds.length}
      onChange={(_event, isChecked) => onSelect(isChecked ? selectableIds : [])}
      slotProps={{input: {'aria-label': translate('prizes.selectAll')}}}
    />
  );
}

export function PrizeCheckbox({prize}: {prize: StaffPrize}) {
  const translate = useTranslate();
  const {ids, onToggleItem} = usePrizeSelection();
  const {id, title, entryNumber} = prize;
  return (
    isSelectable(prize) && (
      <Checkbox
        checked={ids.includes(id)}
        onChange={() => onToggleItem(id)}
        slotProps={{
          input: {'aria-label': translate('prizes.name', {title, entryNumber})},
        }}
      />
    )
  );
}

export function DispatchSelectedButton() {
  const translate = useTranslate();
  const dispatchPrizes = usePrizeDispatch();
  const {ids, onSelect} = usePrizeSelection();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="contained"
        disabled={ids.length === 0}
        onClick={() => setIsOpen(true)}
      >
        {translate('prizes.dispatchSelected')}
      </Button>
      {isOpen && (
        <ConfirmDialog
          title={translate('prizes.dispatchTitle', {count: ids.length})}
          message={translate('prizes.dispatchMessage', {
            days: ADDRESS_RETENTION_DAYS,
          })}
          confirmLabel="prizes.markDispatched"
          onConfirm={() => dispatchPrizes({ids}).then(() => onSelect([]))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
