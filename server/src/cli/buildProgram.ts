import {Command} from 'commander';
import {registerAuditCommand} from './auditCommand';
import {registerCreateAdminCommand} from './createAdminCommand';
import {registerImportCommand} from './importCommand';
import {registerVerifyDrawCommand} from './verifyDrawCommand';
import type {RunWithDatabase} from './commandContext';

type CommandRegistrar = (
  program: Command,
  runWithDatabase: RunWithDatabase,
) => void;

const COMMAND_REGISTRARS: CommandRegistrar[] = [
  registerAuditCommand,
  registerCreateAdminCommand,
  registerImportCommand,
  registerVerifyDrawCommand,
];

export function buildProgram(runWithDatabase: RunWithDatabase): Command {
  const program = new Command('michikusa').description('Operator commands');
  for (const registerCommand of COMMAND_REGISTRARS) {
    registerCommand(program, runWithDatabase);
  }
  return program;
}
