import {Share} from 'react-native';
import type {ShareSheet} from '../src/ports/shareSheet';

export const shareSheet: ShareSheet = {
  // Android drops `url`, so links travel inside `message`.
  async shareText(message) {
    const {action} = await Share.share({message});
    return action === Share.sharedAction ? 'shared' : 'cancelled';
  },
};
