import {
  walkerSearchSchema,
  type WalkerSearch,
} from '@michikusa/core/contract/staff/helpDesk';
import {Box, Card} from '@mui/material';
import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {TextInput} from 'react-admin';
import {Page} from '../../../components/Page';
import {QueryState} from '../../../components/QueryState';
import {SectionCard} from '../../../components/SectionCard';
import {ActionForm} from '../../../forms/ActionForm';
import {NumericInput} from '../../../forms/NumericInput';
import {walkerApi} from '../helpDeskApi';
import {WalkerMatchTable} from './WalkerMatchTable';

// The search can hold a contact, so it survives navigation in memory, not in the URL or in storage.
const LAST_SEARCH_KEY = ['walkers', 'lastSearch'];

export function WalkerSearchPage() {
  const queryClient = useQueryClient();
  const [initialSearch] = useState(
    queryClient.getQueryData<WalkerSearch>(LAST_SEARCH_KEY),
  );
  const [search, setSearch] = useState(initialSearch);
  const query = useQuery({
    queryKey: ['walkers', 'matches', search],
    queryFn: search ? () => walkerApi.searchWalkers({body: search}) : skipToken,
  });

  async function submitSearch(values: WalkerSearch) {
    queryClient.setQueryData(LAST_SEARCH_KEY, values);
    setSearch(values);
    await queryClient.invalidateQueries({
      queryKey: ['walkers', 'matches', values],
      exact: true,
    });
  }

  return (
    <Page
      title="helpDesk.search.title"
      description="helpDesk.search.description"
    >
      <Card sx={{p: {xs: 2, md: 3}}}>
        <Box role="search" maxWidth={640}>
          <ActionForm
            schema={walkerSearchSchema}
            defaultValues={initialSearch}
            submitLabel="helpDesk.search.submit"
            onSubmit={submitSearch}
          >
            <TextInput
              source="text"
              label="helpDesk.search.text"
              helperText="helpDesk.search.textHint"
              autoComplete="off"
            />
            <NumericInput
              source="birthYear"
              label="helpDesk.search.birthYear"
              helperText="helpDesk.search.birthYearHint"
            />
          </ActionForm>
        </Box>
      </Card>
      {search && (
        <SectionCard title="helpDesk.search.results">
          <QueryState query={query}>
            {matches => <WalkerMatchTable {...matches} />}
          </QueryState>
        </SectionCard>
      )}
    </Page>
  );
}
