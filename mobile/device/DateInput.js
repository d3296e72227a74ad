import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import { dubaiDay, dubaiTime, fromDubaiTime } from '../../rules/time.js';
import { Text } from '../components/Text';
import { serverNow } from '../stores/clock';
import { useLanguage } from '../stores/language';
import { TIME_ZONE, formatDate, formatDateTime } from '../utils/format';

// With a latest day and no earliest, Android moves every day before 1970 up to it.
const EARLIEST = fromDubaiTime('1900-01-01T12:00');

/** Edits a Dubai wall time: YYYY-MM-DD, or YYYY-MM-DDTHH:mm `withTime`. */
export function DateInput({ value, onChange, withTime, label, placeholder, max, style }) {
  const { language } = useLanguage();
  const [open, setOpen] = useState(false);
  const instant = value ? fromDubaiTime(withTime ? value : `${value}T12:00`) : serverNow();
  const keep = (picked) => onChange(withTime ? dubaiTime(picked) : dubaiDay(picked));
  const picker = {
    timeZoneName: TIME_ZONE,
    minimumDate: EARLIEST,
    maximumDate: max ? fromDubaiTime(`${max.slice(0, 10)}T23:59`) : undefined,
  };

  // Android asks for the day and the time in two dialogs.
  const ask = (mode, from, then) =>
    DateTimePickerAndroid.open({
      ...picker,
      mode,
      value: from,
      startOnYearSelection: !value,
      onValueChange: (_event, picked) => then(picked),
    });

  function toggle() {
    if (Platform.OS === 'android') {
      return ask('date', instant, withTime ? (day) => ask('time', day, keep) : keep);
    }
    Keyboard.dismiss();
    setOpen(!open);
  }

  return (
    <View style={{ flex: 1 }}>
      <Pressable role="button" aria-label={label} onPress={toggle}>
        <Text style={[style, { flex: 0 }]}>
          {value ? (withTime ? formatDateTime : formatDate)(instant) : placeholder}
        </Text>
      </Pressable>
      {open && (
        <DateTimePicker
          {...picker}
          value={instant}
          mode={withTime ? 'datetime' : 'date'}
          display="spinner"
          locale={language}
          onValueChange={(_event, picked) => keep(picked)}
        />
      )}
    </View>
  );
}
