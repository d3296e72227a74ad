import { ScrollView, useWindowDimensions } from 'react-native';
import { radius, size, space, themedStyles } from '../theme';
import { Tappable } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

/** A button, unless it is given the `role` of a radio or a checkbox. */
export function Chip({ label, icon, selected = false, role = 'button', ...rest }) {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...rest}
    >
      <Row gap={6} style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}

/** A choice among [{value, label, icon?}]: of several when `value` is an array, else of one. */
export function Chips({ options, value, onChange, label, wrap }) {
  const styles = useStyles();
  // A mouse cannot swipe a row.
  const wraps = useWindowDimensions().width > size.column || wrap;
  const several = Array.isArray(value);
  const isChosen = (option) => (several ? value.includes(option) : value === option);
  const toggled = (option) =>
    isChosen(option) ? value.filter((kept) => kept !== option) : [...value, option];
  const chips = (
    <Row
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      wrap={wraps}
      gap={space.sm}
      style={{ rowGap: 0 }}
    >
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          role={several ? 'checkbox' : 'radio'}
          selected={isChosen(option)}
          onPress={() => onChange(several ? toggled(option) : option)}
          {...chip}
        />
      ))}
    </Row>
  );
  if (wraps) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  label: { flexShrink: 1 },
  target: {
    maxWidth: '100%',
    minHeight: size.target,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    minHeight: 36,
    minWidth: size.target,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.page },
  scrolled: { paddingHorizontal: space.page },
}));
