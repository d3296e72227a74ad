import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useLanguage } from '../stores/language';
import { toneColors, useColors } from '../theme';
import icons from '../theme/icons.json';

const POINTS_SIDEWAYS = /back|forward|send|undo|redo|log-in|log-out|trending/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

export function Icon({ name, size = 20, color = 'text', style }) {
  const { isRtl } = useLanguage();
  const colors = useColors();
  // The web build's font has only these.
  if (!icons.includes(name)) console.error(`Add the icon ${name} to mobile/theme/icons.json`);
  return (
    <View
      aria-hidden
      style={[
        { minWidth: size, minHeight: size },
        isRtl && POINTS_SIDEWAYS.test(name) && MIRRORED,
        style,
      ]}
    >
      <Ionicons
        name={name}
        size={size}
        color={colors[color] ?? color}
        style={{ lineHeight: size }}
      />
    </View>
  );
}

export function IconTile({ name, tone = 'brand', size = 40 }) {
  const { ink, wash } = toneColors(useColors(), tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: wash,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} color={ink} />
    </View>
  );
}
