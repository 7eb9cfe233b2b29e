/** The only source of business time, for the server and the app. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};
