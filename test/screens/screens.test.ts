import {readdirSync} from 'node:fs';
import {loadNativeStyles} from './support/nativeStyles';

const SUITE_SUFFIX = '.suite.tsx';

beforeAll(loadNativeStyles);

beforeEach(() => {
  jest
    .spyOn(console, 'error')
    .mockImplementation(() => {})
    .mockClear();
});

afterEach(() => {
  expect(jest.mocked(console.error).mock.calls).toEqual([]);
});

// Jest loads React Native and the app again for each test file, so the suites share this one.
for (const fileName of readdirSync(__dirname).sort()) {
  if (fileName.endsWith(SUITE_SUFFIX)) {
    describe(fileName.replace(SUITE_SUFFIX, ''), () => {
      require(`./${fileName}`);
    });
  }
}
