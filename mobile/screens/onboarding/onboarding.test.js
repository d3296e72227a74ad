import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { answerWith, refusal } from '../../testing/replies';

jest.useFakeTimers();

test('on a phone, a pasted message gives its code, and a wrong one is told inline', async () => {
  const replies = {
    '/auth/otp/request': [200, {}],
    '/auth/otp/verify': refusal(401, 'wrong_code'),
  };
  const requests = answerWith(({ url }) => replies[url] ?? refusal(503, 'unavailable'));
  render(<App />);
  fireEvent.press(await screen.findByText('Get started'));
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), '050 123 4567');
  fireEvent.press(screen.getByText('Send code'));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), 'For 10 minutes: ٦٥٤٣٢١');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(JSON.parse(requests.at(-1).data)).toMatchObject({
    phone: '+971501234567',
    code: '654321',
  });
});
