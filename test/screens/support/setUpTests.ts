import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// Timers are fake, so this timeout does not depend on the machine's speed.
configure({asyncUtilTimeout: 3000});
