import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Row, Stack, Text } from '../../../components';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { space } from '../../../theme';

const WIDE_FROM = 1100;

export const useWide = () => useWindowDimensions().width >= WIDE_FROM;

/** Children side by side in a wide window, and one under another on a phone. */
export function Split({ children }) {
  const wide = useWide();
  return (
    <Stack align={wide ? 'flex-start' : undefined} style={wide && { flexDirection: 'row' }}>
      {children.map((child, index) => (
        <Stack key={index} grow={wide}>
          {child}
        </Stack>
      ))}
    </Stack>
  );
}

export function Panel({ title, end, children }) {
  return (
    <Card>
      <Row wrap justify="space-between" gap={space.xs}>
        <Text variant="heading" role="heading" aria-level={2} style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {end}
      </Row>
      {children}
    </Card>
  );
}

/** The body of a tab that is not a list. */
export function TabPage({ children }) {
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={usePullToRefresh()}
      contentContainerStyle={styles.page}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { gap: space.gap, padding: space.page } });
