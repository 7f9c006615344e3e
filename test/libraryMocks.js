/* global jest */

// Replacements for library code that needs a native runtime. No module of the app is mocked.

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's Modal mock never calls onDismiss, which iOS does once `visible` becomes false.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const React = require('react');

  function Modal({ visible = true, ...props }) {
    const notifyDismissal = React.useEffectEvent(() => props.onDismiss?.());
    React.useEffect(() => {
      if (!visible) notifyDismissal();
    }, [visible]);
    return visible ? React.createElement('Modal', props) : null;
  }

  return { __esModule: true, default: Modal };
});
