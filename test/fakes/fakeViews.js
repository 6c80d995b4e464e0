import { Text, TextInput } from 'react-native';

/** A test picks a date with `fireEvent.changeText(getByLabelText('<label> picker'), 'YYYY-MM-DD')`. */
export function FakeDatePicker({ date, label, onChange }) {
  return <TextInput aria-label={`${label} picker`} value={date} onChangeText={onChange} />;
}

/** A test sends its outcome with `fireEvent(element, 'load')` or `fireEvent(element, 'error')`. */
export function FakeMapView({ lat, lng }) {
  return <Text>{`Map at ${lat}, ${lng}`}</Text>;
}

export function FakeVideoPlayer({ video }) {
  return <Text>{`Playing ${video.host} ${video.videoId}`}</Text>;
}
