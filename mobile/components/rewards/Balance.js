import { Stack } from '../layout';
import { Text } from '../Text';

/** The large figure of a gradient header. */
export function Balance({ label, figure, detail, note, style }) {
  return (
    <Stack gap={0} style={style}>
      <Text variant="caption" color="onPrimary">
        {label}
      </Text>
      <Text variant="figure" color="onPrimary">
        {figure}
      </Text>
      {Boolean(detail) && <Text color="onPrimary">{detail}</Text>}
      {Boolean(note) && (
        <Text variant="caption" color="onPrimary">
          {note}
        </Text>
      )}
    </Stack>
  );
}
