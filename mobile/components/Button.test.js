import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { holdTaps } from '../hooks/useTapGuard';
import { Button } from './Button';

jest.useFakeTimers();

test('a committing button takes a tap only once it has stood still', () => {
  const pay = jest.fn();
  const button = (total) => <Button title="Pay" commits={total} onPress={pay} />;
  function tapAfter(ms) {
    pay.mockClear();
    act(() => jest.advanceTimersByTime(ms));
    fireEvent.press(screen.getByText('Pay'));
    return pay.mock.calls.length === 1;
  }
  const ignoresThenTakes = () => expect([tapAfter(300), tapAfter(400)]).toEqual([false, true]);

  render(button('180.00'));
  ignoresThenTakes();
  // The second half of a double tap.
  ignoresThenTakes();
  act(() => jest.advanceTimersByTime(1_000));
  screen.rerender(button('900.00'));
  ignoresThenTakes();
  act(() => jest.advanceTimersByTime(1_000));
  act(() => holdTaps());
  ignoresThenTakes();
});

test("the second half of a double tap does not press what took the button's place", () => {
  const help = jest.fn();
  const tap = (title, pageY) =>
    fireEvent.press(screen.getByText(title), {
      timeStamp: Date.now(),
      nativeEvent: { pageX: 100, pageY },
    });
  render(<Button title="Cancel" commits onPress={() => {}} />);
  act(() => jest.advanceTimersByTime(1_000));
  tap('Cancel', 700);
  screen.rerender(<Button title="Help" onPress={help} />);
  act(() => jest.advanceTimersByTime(200));
  tap('Help', 705);
  expect(help).not.toHaveBeenCalled();
  tap('Help', 300);
  act(() => jest.advanceTimersByTime(400));
  tap('Help', 705);
  expect(help).toHaveBeenCalledTimes(2);
});
