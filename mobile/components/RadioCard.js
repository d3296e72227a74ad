import { radius, space, themedStyles } from '../theme';
import { Tappable } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './layout';

/** One choice of a radiogroup, with room to explain itself. A disabled one stays readable. */
export function RadioCard({ selected, disabled, onPress, end, children }) {
  const styles = useStyles();
  const mark = disabled ? 'ban-outline' : selected ? 'radio-button-on' : 'radio-button-off';
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, selected && styles.selected, disabled && styles.disabled]}
    >
      <Row>
        <Icon name={mark} size={22} color={selected ? 'link' : 'fieldLine'} />
        <Stack grow gap={0}>
          {children}
        </Stack>
        {end}
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: space.gap,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.link },
  disabled: { backgroundColor: colors.page },
}));
