import { toDateString, toLocalDate } from '@kakou/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { CalendarPanel } from '../components/CalendarPanel';
import { useTheme } from '../hooks/useTheme';

function InlineCalendar({ date, label, onChange, onDismiss }) {
  const { colors, isDark } = useTheme();
  return (
    <CalendarPanel date={date} onChange={onChange} onDismiss={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalDate(date)}
        accessibilityLabel={label}
        accentColor={colors.link}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, localDate) => onChange(toDateString(localDate))}
        style={styles.calendar}
      />
    </CalendarPanel>
  );
}

function CalendarDialog({ date, onChange, onDismiss }) {
  const getInitialValue = useEffectEvent(() => toLocalDate(date));
  const reportResult = useEffectEvent((localDate) => {
    if (localDate) onChange(toDateString(localDate));
    onDismiss();
  });

  useEffect(() => {
    let isOpen = true;
    function handleClose(localDate) {
      if (!isOpen) return;
      isOpen = false;
      reportResult(localDate);
    }

    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialValue(),
      onValueChange: (_event, localDate) => handleClose(localDate),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      if (isOpen) DateTimePickerAndroid.dismiss('date');
      isOpen = false;
    };
  }, []);

  return null;
}

/**
 * Takes `{ date, label, onChange, onDismiss }`; dates are YYYY-MM-DD. iOS shows a calendar while
 * mounted, and calls `onChange` per tap and both callbacks on Done. Android opens the system dialog
 * once per mount, calls `onChange` on OK, and calls `onDismiss` whenever the dialog closes.
 */
export const DatePicker = Platform.OS === 'android' ? CalendarDialog : InlineCalendar;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
