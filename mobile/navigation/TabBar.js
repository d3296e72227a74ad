import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countUnits, useCart } from '../api/cart';
import { Column, CountBadge, Gradient, Icon, Tappable, Text } from '../components';
import { useSignedIn } from '../stores/session';
import { radius, shadow, space, themedStyles } from '../theme';
import { TAB_ICONS } from './open';

const RAISED_TAB = 'Rewards';

export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { data: unitsInCart } = useCart({ select: countUnits, enabled: useSignedIn() });
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <Column role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            routeKey={key}
            name={name}
            navigation={navigation}
            selected={index === state.index}
            count={name === 'Cart' ? unitsInCart : 0}
          />
        ))}
      </Column>
    </View>
  );
}

// The navigator draws its bar twice for each change of tab.
const Tab = memo(function Tab({ routeKey, name, navigation, selected, count }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const icon = TAB_ICONS[name];
  const color = selected ? 'link' : 'quiet';

  function open() {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Tappable role="tab" aria-selected={selected} onPress={open} style={styles.tab}>
      {name === RAISED_TAB ? (
        <View style={styles.collar}>
          <Gradient style={styles.raised}>
            <Icon name={icon} size={24} color={selected ? 'pointsFill' : 'onPrimary'} />
          </Gradient>
        </View>
      ) : (
        <View>
          <Icon name={selected ? icon : `${icon}-outline`} size={23} color={color} />
          <CountBadge count={count} />
        </View>
      )}
      <Text
        variant="caption"
        bold={selected}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.sm,
  },
  label: { flexShrink: 0, fontSize: 11, marginTop: 2 },
  collar: {
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    marginBottom: -2,
  },
  raised: {
    width: 48,
    height: 48,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    ...shadow.raised,
  },
}));
