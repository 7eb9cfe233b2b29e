import type {StaffPrize} from '@michikusa/core/contract/staff/draws';
import {Button, Stack} from '@mui/material';
import {useTranslate} from 'react-admin';
import {ConfirmButton} from '../../forms/actionButtons';
import {prizeApi} from './drawApi';

interface PrizeActionsProps {
  prize: StaffPrize;
  onShowAddress: () => void;
}

export function PrizeActions({prize, onShowAddress}: PrizeActionsProps) {
  const translate = useTranslate();
  const {id, status, accountStatus, hasAddress, isAddressLocked} = prize;
  const isDeleted = accountStatus === 'deleted';
  const releaseAction = isDeleted ? 'passOn' : 'unlock';
  return (
    <Stack direction="row" flexWrap="wrap" gap={1}>
      {hasAddress && (
        <Button size="small" variant="outlined" onClick={onShowAddress}>
          {translate('prizes.showAddress')}
        </Button>
      )}
      {status === 'claimed' && isDeleted && (
        <ConfirmButton
          label="prizes.markDispatched"
          message="prizes.alreadySentMessage"
          onConfirm={() => prizeApi.dispatch({body: {ids: [id]}})}
        />
      )}
      {status === 'claimed' && (isDeleted || isAddressLocked) && (
        <ConfirmButton
          buttonProps={{variant: 'text'}}
          label={`prizes.${releaseAction}`}
          message={`prizes.${releaseAction}Message`}
          onConfirm={() => prizeApi.release({params: {id}})}
        />
      )}
    </Stack>
  );
}
