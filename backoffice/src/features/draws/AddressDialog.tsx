import {
  dispatchSchema,
  type StaffPrize,
} from '@michikusa/core/contract/staff/draws';
import {Box} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {TextInput, useTranslate} from 'react-admin';
import {QueryState} from '../../components/QueryState';
import {FormDialog} from '../../forms/FormDialog';
import {prizeApi} from './drawApi';
import {usePrizeDispatch} from './usePrizeDispatch';
import {ValueList} from './ValueList';

const trackingSchema = dispatchSchema.pick({trackingNumber: true});

interface AddressDialogProps {
  prize: StaffPrize;
  onClose: () => void;
}

export function AddressDialog({prize, onClose}: AddressDialogProps) {
  const translate = useTranslate();
  const dispatchPrizes = usePrizeDispatch();
  const {id, title, entryNumber, status, trackingNumber} = prize;
  const addressQuery = useQuery({
    queryKey: ['prizeAddress', id],
    queryFn: () => prizeApi.getAddress({params: {id}}),
    // Exactly one request, and so one audit event, each time the dialog opens.
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <FormDialog
      title={translate('prizes.name', {title, entryNumber})}
      description="prizes.addressAudited"
      schema={trackingSchema}
      defaultValues={{trackingNumber}}
      submitLabel={
        status === 'dispatched'
          ? 'prizes.saveTracking'
          : 'prizes.markDispatched'
      }
      onSubmit={values => dispatchPrizes({ids: [id], ...values})}
      onClose={onClose}
    >
      <Box mb={3}>
        <QueryState query={addressQuery}>
          {delivery => (
            <ValueList
              values={{
                'prizes.recipient': delivery.name,
                'prizes.address': `〒${delivery.postalCode} ${delivery.address}`,
                'prizes.phone': delivery.phone,
              }}
            />
          )}
        </QueryState>
      </Box>
      <TextInput
        source="trackingNumber"
        label="prizes.trackingNumber"
        helperText="prizes.trackingHint"
        autoComplete="off"
      />
    </FormDialog>
  );
}
