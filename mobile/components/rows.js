import { StyleSheet, View } from 'react-native';
import { size, space, useLargeText } from '../theme';
import { Tappable } from './Button';
import { Icon, IconTile } from './Icon';
import { Beside, Row } from './layout';
import { Text } from './Text';

/**
 * `start` replaces the icon's tile, and `end` the chevron of a row that can be pressed. A `tag`
 * is a figure or a pill before them. Large text takes the tile's room.
 */
export function ListRow({ title, detail, icon, tone, start, tag, end, style, ...rest }) {
  const Frame = rest.onPress ? Tappable : View;
  const largeText = useLargeText();
  return (
    <Frame style={[styles.row, largeText && styles.spaced, style]} {...rest}>
      <Row>
        {start ?? (icon && !largeText && <IconTile name={icon} tone={tone} />)}
        <Row grow gap={tag ? 2 : space.gap}>
          <Beside end={tag} gap={space.sm} style={{ flex: 1 }}>
            <Text bold>{title}</Text>
            {Boolean(detail) && (
              <Text variant="caption" color="quiet">
                {detail}
              </Text>
            )}
          </Beside>
          {end ?? (rest.onPress && <Icon name="chevron-forward" size={18} color="quiet" />)}
        </Row>
      </Row>
    </Frame>
  );
}

/** A label and its amount. `strong` is for a total. */
export function FigureRow({ label, value, detail, color, strong, ...rest }) {
  const variant = strong ? 'large' : 'body';
  const room = useLargeText() ? { flex: 1 } : { maxWidth: '60%' };
  return (
    <Beside
      align="flex-start"
      end={
        <Text variant={variant} bold color={color} align="end" style={room}>
          {value}
        </Text>
      }
      {...rest}
    >
      <Text variant={variant} bold={strong} color={strong ? 'text' : 'quiet'}>
        {label}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" color="quiet">
          {detail}
        </Text>
      )}
    </Beside>
  );
}

export function SectionTitle({ title, link, onPress }) {
  return (
    <Row wrap justify="space-between" style={{ marginTop: space.sm }}>
      <Text variant="heading" role="heading" aria-level={2} style={{ flexShrink: 1 }}>
        {title}
      </Text>
      {Boolean(link) && (
        <Tappable
          onPress={onPress}
          style={{
            minHeight: size.target,
            minWidth: size.target,
            marginVertical: -10,
            justifyContent: 'center',
          }}
        >
          <Text bold color="link" align="end">
            {link}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, justifyContent: 'center' },
  // Without their tiles, rows of several lines would run together.
  spaced: { paddingVertical: space.sm },
});
