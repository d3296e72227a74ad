import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { latinDigits } from '../../../rules/typed.js';
import { DateInput } from '../../device/DateInput';
import { directionStyle, inputAlign } from '../../device/direction';
import { useLanguage } from '../../stores/language';
import { radius, size, space, themedStyles, typeStyle, useColors } from '../../theme';
import { formatDate, formatDateTime } from '../../utils/format';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Field } from './Field';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

/** The keypad of each kind of input. All of these are typed left to right. */
const KINDS = {
  phone: { ...VERBATIM, inputMode: 'tel', autoComplete: 'tel' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  amount: { ...VERBATIM, inputMode: 'decimal' },
  number: { ...VERBATIM, inputMode: 'numeric' },
  code: { ...VERBATIM, autoCapitalize: 'characters' },
};

/** The outlined box of a field, which gives its control the value, handlers and type. */
function BoxedField({ form, name, icon, end, show, children, ...field }) {
  const styles = useStyles();
  const { language } = useLanguage();
  const [focused, setFocused] = useState(false);
  const error = form.errorOf(name, show);
  const { fontFamily, fontSize } = typeStyle(language, 'large');
  return (
    <Field error={error} {...field}>
      <Row
        gap={space.sm}
        style={[
          styles.box,
          focused && styles.focused,
          error && styles.wrong,
          focused && error && styles.focusedWrong,
        ]}
      >
        {icon && <Icon name={icon} color="quiet" />}
        {children({
          value: String(form.valueOf(name) ?? ''),
          style: [styles.control, { fontFamily, fontSize }],
          'aria-label': field.label,
          'aria-invalid': Boolean(error),
          onFocus: () => setFocused(true),
          onBlur: () => setFocused(false),
        })}
        {end}
      </Row>
    </Field>
  );
}

export function TextField({ form, name, label, optional, hint, grow, icon, end, kind, ...input }) {
  const styles = useStyles();
  const colors = useColors();
  const { direction } = useLanguage();
  const dir = input.dir ?? (kind ? 'ltr' : form.valueOf(name) ? 'auto' : direction);
  const { onChangeText = (text) => form.set(name, text) } = input;
  return (
    <BoxedField {...{ form, name, label, optional, hint, grow, icon, end }}>
      {({ style, ...control }) => (
        <TextInput
          dir={dir}
          // What is typed while a write is open would be neither sent nor kept.
          readOnly={form.busy}
          placeholderTextColor={colors.quiet}
          style={[
            style,
            { textAlign: inputAlign(input.dir ?? direction) },
            directionStyle(dir),
            input.multiline && styles.multiline,
          ]}
          {...control}
          {...KINDS[kind]}
          {...input}
          // Spaced groups of Arabic-Indic digits would be shown last to first.
          onChangeText={(text) => onChangeText(kind ? latinDigits(text) : text)}
        />
      )}
    </BoxedField>
  );
}

/** `options` are [{value, label}], with strings as values. */
export function SelectField({ options, placeholder, ...field }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <BoxedField show={(held) => options.find(({ value }) => value === held)?.label} {...field}>
      {({ value, style, ...control }) => (
        <Picker
          accessibilityLabel={field.label}
          selectedValue={value}
          onValueChange={(chosen) => field.form.set(field.name, chosen)}
          dropdownIconColor={colors.quiet}
          itemStyle={styles.wheel}
          style={[style, styles.select]}
          {...control}
        >
          <Picker.Item value="" label={placeholder ?? t('common.choose')} />
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      )}
    </BoxedField>
  );
}

/** Holds YYYY-MM-DD, or YYYY-MM-DDTHH:mm in Dubai time `withTime`. */
export function DateField({ withTime, max, ...field }) {
  const { t } = useTranslation();
  return (
    <BoxedField
      show={withTime ? formatDateTime : formatDate}
      hint={withTime && t('common.dubaiTime')}
      {...field}
    >
      {(control) => (
        <DateInput
          {...control}
          {...{ withTime, max }}
          label={field.label}
          placeholder={t('common.choose')}
          onChange={(value) => field.form.set(field.name, value)}
        />
      )}
    </BoxedField>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.control,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  wrong: { borderColor: colors.bad },
  focusedWrong: { boxShadow: `0 0 0 1px ${colors.bad}` },
  control: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.gap,
    borderWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    backgroundColor: colors.card,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  select: { minHeight: size.control - 2, paddingVertical: 0, textOverflow: 'ellipsis' },
  wheel: { height: 120, fontSize: 16, color: colors.text },
}));
