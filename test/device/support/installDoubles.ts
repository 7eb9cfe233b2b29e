import '../doubles/backgroundFetch';
import '../doubles/geolocation';
import '../doubles/healthConnect';
import '../doubles/healthKit';
import '../doubles/notifee';
import '../doubles/permissions';
import '../doubles/secureStorage';
import '../doubles/stepRecorder';
import '../doubles/system';
import {NOW} from './time';

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
});

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});
