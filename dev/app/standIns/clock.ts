import type {Clock} from '@michikusa/core/clock';
import axios from 'axios';
import {phoneStore} from '../phoneState';

export const phoneClock: Clock = {
  now: () => new Date(Date.now() + phoneStore.getState().clockOffsetMs),
};

function adoptServerTime(reply: {now: string}): void {
  phoneStore.setState({clockOffsetMs: Date.parse(reply.now) - Date.now()});
}

export async function loadServerClock(): Promise<void> {
  adoptServerTime((await axios.get('/dev/clock')).data);
}

/** Moves the server's clock, which runs the jobs that fall due, and the phone's with it. */
export async function setServerClock(now: Date | string): Promise<void> {
  adoptServerTime((await axios.put('/dev/clock', {now})).data);
}
