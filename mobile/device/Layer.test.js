import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, Text } from 'react-native';
import { Layer } from './Layer';

const isIos = Platform.OS === 'ios';

test('the system’s way back closes a layer, which on iOS is no Modal and ends the typing', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const onClose = jest.fn();
  render(
    <Layer onClose={onClose}>
      <Text>Sheet</Text>
    </Layer>,
  );
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(isIos ? 0 : 1);
  expect(dismiss).toHaveBeenCalledTimes(isIos ? 1 : 0);
  fireEvent(screen.getByText('Sheet'), isIos ? 'accessibilityEscape' : 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});
