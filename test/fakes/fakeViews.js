import { Text, TextInput } from 'react-native';
import { CalendarPanel } from '../../client/src/components/CalendarPanel';

/** A test picks a date with `fireEvent.changeText(getByLabelText('<label> picker'), 'YYYY-MM-DD')`. */
export function FakeDatePicker({ date, label, onChange, onDismiss }) {
  return (
    <CalendarPanel date={date} onChange={onChange} onDismiss={onDismiss}>
      <TextInput aria-label={`${label} picker`} value={date} onChangeText={onChange} />
    </CalendarPanel>
  );
}

/** A test sends its outcome with `fireEvent(element, 'load')` or `fireEvent(element, 'error')`. */
export function FakeMapView({ lat, lng }) {
  return <Text>{`Map at ${lat}, ${lng}`}</Text>;
}

export function FakeVideoPlayer({ video }) {
  return <Text>{`Playing ${video.host} ${video.videoId}`}</Text>;
}
