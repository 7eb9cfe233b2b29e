/** Android reports only that the sheet opened, which counts as `shared`. */
export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareSheet {
  shareText(message: string): Promise<ShareOutcome>;
}
