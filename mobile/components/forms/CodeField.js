import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../rules/choices.js';
import { plain } from '../../../rules/typed.js';
import { directionStyle } from '../../device/direction';
import { radius, space, themedStyles } from '../../theme';
import { Text } from '../Text';
import { Field } from './Field';

const WHOLE_CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** The digits typed so far, or the code out of a pasted message. */
const codeIn = (text) =>
  WHOLE_CODE.exec(plain(text))?.[0] ?? plain(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);

/** Boxed digits over one unseen input, so that paste and autofill work. A whole code submits. */
export function CodeField({ form, name = 'code', label }) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const code = form.valueOf(name);
  const error = form.errorOf(name);

  async function type(text) {
    const typed = codeIn(text);
    await form.set(name, typed);
    if (typed.length === SIGN_IN_CODE_LENGTH && typed !== code) form.submit();
  }

  return (
    <Field label={label} error={error}>
      <View dir="ltr" style={directionStyle('ltr')}>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                code[index] && styles.filled,
                focused && index === code.length && styles.next,
                error && styles.wrong,
              ]}
            >
              <Text variant="large" bold maxFontSizeMultiplier={1.4} style={styles.digit}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          value={code}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSubmitEditing={form.submit}
          aria-label={label}
          aria-invalid={Boolean(error)}
          dir="ltr"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.link, backgroundColor: colors.tint },
  next: { borderColor: colors.link, borderWidth: 2 },
  wrong: { borderColor: colors.bad },
  digit: { fontSize: 22, lineHeight: 32 },
  // iOS offers no paste in an input that is wholly transparent.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
