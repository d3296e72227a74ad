import { Text as NativeText } from 'react-native';
import { TEXT_ALIGN } from '../device/direction';
import { useLanguage } from '../stores/language';
import { typeStyle, useColors } from '../theme';

/** `color` is the name of a theme colour, or a colour itself. */
export function Text({
  variant = 'body',
  color = 'text',
  bold,
  align = 'start',
  grow,
  style,
  ...rest
}) {
  const { language, direction } = useLanguage();
  const colors = useColors();
  return (
    <NativeText
      dir={direction}
      style={[
        typeStyle(language, variant, bold),
        {
          color: colors[color] ?? color,
          textAlign: TEXT_ALIGN[align],
          writingDirection: direction,
        },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
