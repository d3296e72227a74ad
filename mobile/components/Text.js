import { Text as NativeText } from 'react-native';
import { TEXT_ALIGN } from '../device/direction';
import { useLanguage } from '../stores/language';
import { typeStyle, useColors } from '../theme';

// Headings are large already, so a phone's text setting takes them only this far.
const LARGEST_SIZE = 38;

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
  const type = typeStyle(language, variant, bold);
  return (
    <NativeText
      dir={direction}
      maxFontSizeMultiplier={LARGEST_SIZE / type.fontSize}
      style={[
        type,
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
