import {
  planInputSchema,
  type Plan,
} from '@michikusa/core/contract/staff/settlement';
import {Alert, Stack} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useTranslate} from 'react-admin';
import {Columns} from '../../components/Columns';
import {Page} from '../../components/Page';
import {QueryState} from '../../components/QueryState';
import {SectionCard} from '../../components/SectionCard';
import {Fieldset} from '../../forms/Fieldset';
import {NumericInput} from '../../forms/NumericInput';
import {RecordForm} from '../../forms/RecordForm';
import {
  SETTLEMENT_PATH,
  settlementApi,
  useFiscalYearParam,
  useYearQuery,
  yearsQuery,
} from './settlementApi';

function PlanInputs({targets}: Pick<Plan, 'targets'>) {
  return (
    <Stack gap={2}>
      <SectionCard
        title="settlement.plan.terms"
        description="form.requiredHint"
      >
        <Columns rowGap={0}>
          <NumericInput
            source="pointsPerYen"
            label="auditDetails.pointsPerYen"
            helperText="settlement.plan.rateHint"
            isRequired
          />
          <NumericInput
            source="budgetYen"
            label="auditDetails.budgetYen"
            helperText="settlement.plan.budgetHint"
            isRequired
          />
          <NumericInput
            source="defaultTargetYen"
            label="auditDetails.defaultTargetYen"
            helperText="settlement.plan.targetHint"
          />
        </Columns>
      </SectionCard>
      {targets.length > 0 && (
        <SectionCard
          title="settlement.plan.targets"
          description="settlement.plan.targetsHint"
        >
          <Columns rowGap={0}>
            {targets.map(({schoolId, schoolName}, index) => (
              <NumericInput
                key={schoolId}
                source={`targets.${index}.targetYen`}
                label={<span>{schoolName}</span>}
              />
            ))}
          </Columns>
        </SectionCard>
      )}
    </Stack>
  );
}

export function PlanPage() {
  const translate = useTranslate();
  const fiscalYear = useFiscalYearParam();
  const query = useYearQuery('plan', settlementApi.getPlan);
  const years = useQuery(yearsQuery).data?.years ?? [];
  const isApproved = years.some(
    year => year.fiscalYear === fiscalYear && year.status === 'approved',
  );
  const yearPath = `${SETTLEMENT_PATH}/${fiscalYear}`;
  return (
    <Page
      title={translate('settlement.plan.title', {fiscalYear})}
      backPath={yearPath}
    >
      {isApproved && (
        <Alert severity="info">{translate('errors.settlement_approved')}</Alert>
      )}
      <QueryState query={query}>
        {plan => (
          <RecordForm
            key={plan.version}
            schema={planInputSchema}
            record={plan}
            exitPath={yearPath}
            submitLabel={isApproved ? null : undefined}
            onSave={body =>
              settlementApi.savePlan({params: {fiscalYear}, body})
            }
          >
            <Fieldset isLocked={isApproved}>
              <PlanInputs targets={plan.targets} />
            </Fieldset>
          </RecordForm>
        )}
      </QueryState>
    </Page>
  );
}
