import {invitationSchema} from '@michikusa/core/contract/staff/members';
import {Option, type Command} from 'commander';
import {z} from 'zod';
import {createAdministrator} from '../modules/staff/createAdministrator';
import {SetupError} from '../setupError';
import type {RunWithDatabase} from './commandContext';

const optionsSchema = invitationSchema.pick({email: true, name: true}).extend({
  publicUrl: z.url({protocol: /^https?$/}).optional(),
  recover: z.boolean().default(false),
});

export function registerCreateAdminCommand(
  program: Command,
  runWithDatabase: RunWithDatabase,
): void {
  program
    .command('create-admin')
    .description(
      'create an administrator and print the one-time link that sets the password',
    )
    .requiredOption('--email <address>', 'where sign-in codes are mailed')
    .option('--name <name>', 'the name shown in the audit log', '管理者')
    .addOption(
      new Option('--public-url <url>', "the server's origin, for the link").env(
        'PUBLIC_URL',
      ),
    )
    .option(
      '--recover',
      'make an existing staff member an active administrator',
    )
    .action(async (options: unknown) => {
      const {data: request, error} = optionsSchema.safeParse(options);
      if (error) {
        throw new SetupError(z.prettifyError(error));
      }
      const path = await runWithDatabase(context =>
        createAdministrator(context, request),
      );
      console.log(
        request.publicUrl
          ? `Open this link to set the password. It works once.\n${new URL(path, request.publicUrl)}`
          : `Open this path on the server to set the password. It works once.\n${path}`,
      );
    });
}
