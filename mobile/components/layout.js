import { Children } from 'react';
import { View } from 'react-native';
import { size, space, useColors, useLargeText } from '../theme';

export function Stack({ gap = space.gap, align, justify, grow, style, ...rest }) {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && { flex: 1 }, style]}
      {...rest}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...rest }) {
  return (
    <Stack
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}

/** Children in equal shares of a row, or one under another when text is large. */
export function SideBySide({ children, ...rest }) {
  if (useLargeText()) return <Stack {...rest}>{children}</Stack>;
  return (
    <Row align="flex-start" {...rest}>
      {Children.map(children, (child) => (
        <Stack grow>{child}</Stack>
      ))}
    </Row>
  );
}

/** Words with a figure or a tag at their `end`, which goes under them when text is large. */
export function Beside({ end, align, gap, style, children, ...rest }) {
  const stacked = useLargeText();
  const Frame = stacked ? Stack : Row;
  return (
    <Frame {...(stacked ? { gap: 0 } : { align, gap })} style={style} {...rest}>
      <Stack grow={!stacked} gap={0}>
        {children}
      </Stack>
      {stacked && end ? <Row>{end}</Row> : end}
    </Frame>
  );
}

const columnStyle = (wide) => ({
  width: '100%',
  maxWidth: wide ? size.wide : size.column,
  alignSelf: 'center',
});

/** The whole width of a phone, and a centred column in a wide window. */
export function Column({ wide, style, ...rest }) {
  return <View style={[columnStyle(wide), style]} {...rest} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}
