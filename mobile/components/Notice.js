import { errorText } from '../i18n/errorText';
import { radius, space, toneColors, useColors, useLargeText } from '../theme';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

const ICONS = {
  bad: 'alert-circle',
  good: 'checkmark-circle',
  points: 'sparkles',
  campaign: 'flash',
};

/** A message in the flow of a screen. Its children, such as a button, go under the text. */
export function Notice({ text, title, tone = 'brand', icon, children, style, ...rest }) {
  const { ink, wash } = toneColors(useColors(), tone);
  const toFirstLine = useLargeText() ? 10 : 1;
  return (
    <Row
      role={tone === 'bad' ? 'alert' : undefined}
      align="flex-start"
      gap={space.sm}
      style={[{ padding: space.gap, borderRadius: radius.md, backgroundColor: wash }, style]}
      {...rest}
    >
      <Icon
        name={icon ?? ICONS[tone] ?? 'information-circle'}
        color={ink}
        style={{ marginTop: toFirstLine }}
      />
      <Stack grow gap={space.xs}>
        {Boolean(title) && (
          <Text bold color={ink}>
            {title}
          </Text>
        )}
        {Boolean(text) && <Text>{text}</Text>}
        {children}
      </Stack>
    </Row>
  );
}

/** Words a failure by its code. With no error it shows nothing. */
export function ErrorNotice({ error, ...rest }) {
  return error && !error.isAnnounced ? (
    <Notice tone="bad" text={errorText(error)} {...rest} />
  ) : null;
}
