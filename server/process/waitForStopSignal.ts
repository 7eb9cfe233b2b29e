export function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
