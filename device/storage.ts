import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../src/ports/keyValueStorage';

const DATABASE_NAME = 'michikusa';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
