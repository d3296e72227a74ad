import { Failure, Screen } from '../components';

/** Keeps the screen's Back button or tab bar, so that the rest of the app stays in reach. */
export function ScreenFailure({ onRetry }) {
  return (
    <Screen>
      <Failure error={{ code: 'unknown' }} onRetry={onRetry} />
    </Screen>
  );
}
