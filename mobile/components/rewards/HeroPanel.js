import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Tappable } from '../Button';

/** A translucent panel for a gradient. Its `foot` is a white card joined to its lower edge. */
export function HeroPanel({ onPress, foot, style, children }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Tappable onPress={onPress} style={[styles.top, style]}>
        {children}
      </Tappable>
      {Boolean(foot) && <View style={styles.foot}>{foot}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { borderRadius: radius.lg, backgroundColor: colors.shade },
  top: { gap: space.sm, paddingHorizontal: space.page, paddingVertical: space.gap },
  foot: {
    gap: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: 10,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
}));
