import { unstable_createElement as createElement } from 'react-native';
import { useScheme } from '../theme';

/** Edits a Dubai wall time: YYYY-MM-DD, or YYYY-MM-DDTHH:mm `withTime`. */
export function DateInput({ value, onChange, onFocus, onBlur, withTime, label, max, style }) {
  return createElement('input', {
    type: withTime ? 'datetime-local' : 'date',
    'aria-label': label,
    value,
    max,
    onFocus,
    onBlur,
    onChange: (event) => onChange(event.target.value),
    style: [style, { colorScheme: useScheme() }],
  });
}
