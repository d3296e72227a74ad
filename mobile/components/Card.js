import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useLanguage } from '../stores/language';
import { gradients, radius, shadow, space, toneColors, useColors } from '../theme';
import { Tappable } from './Button';

/** `edge` is the tone of a leading stripe; `tone` washes the whole card. */
export function Card({ edge, tone, gap = space.gap, padding = space.page, style, ...rest }) {
  const colors = useColors();
  const Frame = rest.onPress ? Tappable : View;
  const edgeColor = edge && (edge === 'points' ? colors.pointsFill : toneColors(colors, edge).ink);
  return (
    <Frame
      style={[
        { gap, padding, borderRadius: edge ? radius.md : radius.lg },
        tone
          ? { backgroundColor: toneColors(colors, tone).wash }
          : { backgroundColor: colors.card, ...shadow.card },
        edge && { borderStartWidth: 4, borderStartColor: edgeColor },
        style,
      ]}
      {...rest}
    />
  );
}

/** `name` is header, or a tier. It runs in the direction of reading; `level` ones join up. */
export function Gradient({ name = 'header', level, ...rest }) {
  const { isRtl } = useLanguage();
  const [from, to] = isRtl ? [1, 0] : [0, 1];
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: from, y: 0 }}
      end={{ x: to, y: level ? 0 : 1 }}
      {...rest}
    />
  );
}
