/** An error whose message tells the operator what to do. Commands print it without a stack trace. */
export class SetupError extends Error {}

export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
