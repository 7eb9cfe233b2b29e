import type {
  Difference,
  ReconciliationResult,
} from '@michikusa/core/contract/staff/reconciliation';
import type {Command} from 'commander';
import {runReconciliation} from '../modules/reconciliation/runReconciliation';
import type {CommandContext, RunWithDatabase} from './commandContext';

function formatDifference({
  kind,
  walkerId,
  fiscalYear,
  reference,
  expected,
  actual,
}: Difference): string {
  const subject = [
    kind,
    walkerId && `walker ${walkerId}`,
    fiscalYear && `fiscal year ${fiscalYear}`,
    reference && JSON.stringify(reference),
  ];
  return `${subject.filter(Boolean).join(', ')}: expected ${expected}, found ${actual}`;
}

async function printTextReport(
  context: CommandContext,
): Promise<ReconciliationResult> {
  const result = await runReconciliation(context, difference =>
    console.log(formatDifference(difference)),
  );
  console.log(
    `Walkers recounted: ${result.walkerCount}. Differences: ${result.differenceCount}.`,
  );
  return result;
}

async function printJsonReport(
  context: CommandContext,
): Promise<ReconciliationResult> {
  const differences: Difference[] = [];
  const result = await runReconciliation(context, difference =>
    differences.push(difference),
  );
  console.log(JSON.stringify({...result, differences}));
  return result;
}

export function registerAuditCommand(
  program: Command,
  runWithDatabase: RunWithDatabase,
): void {
  program
    .command('audit')
    .description(
      'recount every balance, award, ticket and school total; exits with 1 on any difference',
    )
    .option('--json', 'print the result as JSON')
    .action(async (options: {json?: boolean}) => {
      const {differenceCount} = await runWithDatabase(
        options.json ? printJsonReport : printTextReport,
      );
      if (differenceCount > 0) {
        process.exitCode = 1;
      }
    });
}
