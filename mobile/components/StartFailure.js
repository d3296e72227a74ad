import { Button } from './Button';
import { Stack } from './layout';
import { Text } from './Text';

/** For a start that could not fetch its language, so its few words are here, in both. */
export function StartFailure({ onRetry }) {
  return (
    <Stack grow align="center" justify="center" role="alert">
      <Text variant="heading">تعذّر التحميل</Text>
      <Text variant="heading">This didn’t load</Text>
      <Button title="حاول مرة أخرى · Try again" onPress={onRetry} />
    </Stack>
  );
}
