import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { FIRST_TERMS } from '../../../rules/terms.fixture.js';
import { App } from '../../App';
import { useSession } from '../../stores/session';
import { answerWith, refusal } from '../../testing/replies';

jest.useFakeTimers();

const bonus = (type, points) => ({ id: type, type, points, reason: null, facts: {} });

const REPLIES = {
  '/shop': { terms: FIRST_TERMS, comingTerms: [], campaigns: [] },
  '/me': { referredBy: 'a friend' },
  '/rewards': {
    tier: 'guard',
    lifetimePoints: 5300,
    clearedPoints: 5300,
    pendingPoints: 0,
    nextTier: 'queen',
    pointsToNextTier: 19_700,
    news: { kind: 'welcome', change: { id: 'joined' } },
  },
  '/rewards/outlook': {
    bonuses: [bonus('signup', 5000), bonus('install', 100), bonus('phone', 200)],
  },
};

test('on a phone, the Welcome rises to Guard, and closes even if the server cannot note it', async () => {
  const requests = answerWith(({ url }) =>
    REPLIES[url] ? [200, REPLIES[url]] : refusal(500, 'unknown'),
  );
  useSession.setState({ token: 'token' });
  render(<App />);
  const patiently = { timeout: 5000, interval: 250 };
  await screen.findByText('Welcome! You start as Scout', {}, patiently);
  await screen.findByText('Worth 53.00 AED, and already yours', {}, patiently);
  expect(screen.getByText('Welcome! You’re already Guard')).toBeOnTheScreen();
  expect(screen.getByText(/You joined with a friend’s code/)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Start shopping'));
  await waitFor(() => expect(requests.map(({ url }) => url)).toContain('/rewards/seen'));
  expect(screen.queryByText(/Welcome!/)).toBeNull();
});
