import { unstable_createElement as createElement } from 'react-native';
import { useScheme } from '../theme';

// A browser gives no value for 31 April or half a date, which a form would take for an emptied field.
const INVALID = 'invalid';

/** Edits a Dubai wall time: YYYY-MM-DD, or YYYY-MM-DDTHH:mm `withTime`. */
export function DateInput({ value, onChange, onFocus, onBlur, withTime, label, max, style }) {
  const report = ({ target }) => onChange(target.validity.badInput ? INVALID : target.value);
  return createElement('input', {
    type: withTime ? 'datetime-local' : 'date',
    'aria-label': label,
    value: value === INVALID ? '' : value,
    max,
    onFocus,
    onChange: report,
    // No change is reported while the field goes from empty to invalid, or back.
    onBlur(event) {
      if (!event.target.value) report(event);
      onBlur?.();
    },
    style: [style, { colorScheme: useScheme() }],
  });
}
