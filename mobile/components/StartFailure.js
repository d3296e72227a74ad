import { Button } from './Button';
import { Stack } from './layout';
import { Text } from './Text';

/** Shown when the whole app fails. Its language may not have loaded, so the words are here. */
export function StartFailure({ onRetry }) {
  return (
    <Stack grow align="center" justify="center" role="alert">
      <Text variant="heading">تعذّر التحميل</Text>
      <Text variant="heading">This didn’t load</Text>
      <Button title="حاول مرة أخرى · Try again" onPress={onRetry} />
    </Stack>
  );
}
