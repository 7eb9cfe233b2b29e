export function registerVerifyDrawCommand(): void {}
