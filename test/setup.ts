import AsyncStorage from '@react-native-async-storage/async-storage';

import { NOW } from '@/dev/fixtures/time';

// Tests control the clock: `findBy` queries and `advanceTime` move it, and nothing sleeps.
beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await AsyncStorage.clear();
});
