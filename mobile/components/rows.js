import { View } from 'react-native';
import { size, space } from '../theme';
import { Tappable } from './Button';
import { Icon, IconTile } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

/** `start` replaces the icon's tile, and `end` the chevron of a row that can be pressed. */
export function ListRow({ title, detail, icon, tone, start, end, style, ...rest }) {
  const Frame = rest.onPress ? Tappable : View;
  return (
    <Frame style={[{ minHeight: size.target, justifyContent: 'center' }, style]} {...rest}>
      <Row>
        {start ?? (icon && <IconTile name={icon} tone={tone} />)}
        <Stack grow gap={0}>
          <Text bold>{title}</Text>
          {Boolean(detail) && (
            <Text variant="caption" color="quiet">
              {detail}
            </Text>
          )}
        </Stack>
        {end ?? (rest.onPress && <Icon name="chevron-forward" size={18} color="quiet" />)}
      </Row>
    </Frame>
  );
}

/** A label and its amount. `strong` is for a total. */
export function FigureRow({ label, value, detail, color, strong, ...rest }) {
  const variant = strong ? 'large' : 'body';
  return (
    <Row align="flex-start" {...rest}>
      <Stack grow gap={0}>
        <Text variant={variant} bold={strong} color={strong ? 'text' : 'quiet'}>
          {label}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        )}
      </Stack>
      <Text variant={variant} bold color={color} align="end" style={{ maxWidth: '60%' }}>
        {value}
      </Text>
    </Row>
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
