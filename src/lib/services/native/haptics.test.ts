import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { playHapticTick } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['ios', 'selection'],
  ['android', 'clockTick'],
] as const)('on %s, triggers the %s haptic', (platform, expectedType) => {
  jest.replaceProperty(Platform, 'OS', platform);

  playHapticTick();

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
