import {Page} from '../../components/Page';
import {QueryState} from '../../components/QueryState';
import {Columns} from '../../components/Columns';
import {SectionCard} from '../../components/SectionCard';
import {DifferencesCard} from './DifferencesCard';
import {useLatestResult} from './reconciliationQueries';
import {ResultAlert} from './ResultAlert';

const RECOUNT_SCOPES = ['points', 'tickets', 'schools'];

export function ReconciliationPage() {
  const query = useLatestResult();
  return (
    <Page title="reconciliation.title" description="reconciliation.description">
      <QueryState query={query}>
        {({result}) => (
          <>
            <ResultAlert result={result} />
            {result && result.differenceCount > 0 && (
              <DifferencesCard result={result} />
            )}
          </>
        )}
      </QueryState>
      <Columns>
        {RECOUNT_SCOPES.map(scope => (
          <SectionCard
            key={scope}
            title={`reconciliation.scopes.${scope}.title`}
            description={`reconciliation.scopes.${scope}.description`}
          />
        ))}
      </Columns>
    </Page>
  );
}
