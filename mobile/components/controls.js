import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, size, themedStyles } from '../theme';
import { Tappable } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { ListRow } from './rows';
import { Text } from './Text';

/** `removes` is for a line that the last step down takes away: that step shows a bin. */
export function Stepper({ value, onChange, removes, min = removes ? 0 : 1, max, disabled, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const step = (by, icon, name) => {
    const blocked = Boolean(disabled) || (by < 0 ? value <= min : value >= max);
    return (
      <Tappable
        label={name}
        disabled={blocked}
        onPress={() => onChange(value + by)}
        style={[styles.step, blocked && styles.blocked]}
      >
        <Icon name={icon} size={18} color="link" />
      </Tappable>
    );
  };
  return (
    <Row role="group" aria-label={label ?? t('common.quantity')} gap={0} style={styles.stepper}>
      {step(-1, removes && value === 1 ? 'trash-outline' : 'remove', t('common.fewer'))}
      <Text variant="large" bold align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      {step(1, 'add', t('common.more'))}
    </Row>
  );
}

/** The whole row is the switch, so that it is one large target that mirrors on every platform. */
export function SwitchRow({ value, onChange, disabled, ...row }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      end={
        <View style={[styles.groove, value && styles.on, disabled && styles.blocked]}>
          <View style={[styles.knob, value && styles.knobOn]} />
        </View>
      }
      {...row}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: { borderRadius: radius.pill, backgroundColor: colors.tint },
  step: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  blocked: { opacity: 0.35 },
  value: { minWidth: 22 },
  groove: {
    width: 50,
    height: 30,
    paddingHorizontal: 5,
    alignItems: 'flex-start',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.fieldLine,
    backgroundColor: colors.neutralTint,
  },
  on: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  knob: { width: 16, height: 16, borderRadius: radius.pill, backgroundColor: colors.fieldLine },
  knobOn: { width: 22, height: 22, backgroundColor: colors.onPrimary },
}));
