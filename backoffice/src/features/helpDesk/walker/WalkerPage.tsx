import type {WalkerDetail} from '@michikusa/core/contract/staff/helpDesk';
import {Tab, Tabs} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslate} from 'react-admin';
import {useParams} from 'react-router-dom';
import {Page} from '../../../components/Page';
import {QueryState} from '../../../components/QueryState';
import {walkerApi} from '../helpDeskApi';
import {AccountCard} from './AccountCard';
import {AdjustmentButton} from './AdjustmentButton';
import {LedgerCard} from './LedgerCard';
import {StepDaysCard} from './StepDaysCard';
import {WalkerOverview} from './WalkerOverview';

function WalkerRecords({walker}: {walker: WalkerDetail}) {
  const translate = useTranslate();
  const [tabIndex, setTabIndex] = useState(0);
  return (
    <>
      <WalkerOverview walker={walker} />
      <AccountCard walker={walker} />
      <Tabs
        value={tabIndex}
        aria-label={translate('helpDesk.records')}
        onChange={(_event, index: number) => setTabIndex(index)}
      >
        <Tab label={translate('helpDesk.steps.title')} />
        <Tab label={translate('helpDesk.ledger.title')} />
      </Tabs>
      {tabIndex === 0 ? (
        <StepDaysCard walker={walker} />
      ) : (
        <LedgerCard walkerId={walker.id} />
      )}
    </>
  );
}

export function WalkerPage() {
  const translate = useTranslate();
  const {id = ''} = useParams();
  const query = useQuery({
    queryKey: ['walkers', id],
    queryFn: () => walkerApi.getWalker({params: {id}}),
  });
  const nickname = query.data?.nickname;
  return (
    <Page
      title={
        nickname
          ? translate('helpDesk.walkerTitle', {nickname})
          : 'helpDesk.walker'
      }
      backPath="/walkers"
      actions={query.data && <AdjustmentButton walker={query.data} />}
    >
      <QueryState query={query}>
        {walker => <WalkerRecords key={walker.id} walker={walker} />}
      </QueryState>
    </Page>
  );
}
