import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/services/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

function renderPicker() {
  const handlers = { onChange: jest.fn(), onDismiss: jest.fn() };
  render(<DatePicker date="2027-12-27" label="Arrival" {...handlers} />);
  const picker = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.root.findByType('DateTimePicker').props;
  return { ...handlers, picker };
}

function defineCalendarTests() {
  test('shows a labeled inline calendar', () => {
    expect(renderPicker().picker).toMatchObject({
      display: 'inline',
      accessibilityLabel: 'Arrival',
    });
  });

  test('accepts the preselected day on Done', () => {
    const { onChange } = renderPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith('2027-12-27');
  });

  test('stays open after a tap', () => {
    const { picker, onDismiss } = renderPicker();

    picker.onValueChange({}, new Date(2028, 0, 2));

    expect(onDismiss).not.toHaveBeenCalled();
  });
}

function defineDialogTests() {
  test('opens the dialog once across renders', () => {
    renderPicker();

    screen.rerender(<DatePicker date="2028-01-02" onChange={jest.fn()} onDismiss={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('calls the latest onChange and then onDismiss on OK', () => {
    const { picker } = renderPicker();
    const calls = [];
    screen.rerender(
      <DatePicker
        date="2027-12-27"
        onChange={() => calls.push('onChange')}
        onDismiss={() => calls.push('onDismiss')}
      />,
    );

    picker.onValueChange({}, new Date(2028, 0, 2));

    expect(calls).toEqual(['onChange', 'onDismiss']);
  });

  test.each(['onDismiss', 'onError'])("calls only onDismiss on the dialog's %s", (eventName) => {
    const { picker, onChange, onDismiss } = renderPicker();

    picker[eventName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('closes an open dialog on unmount', () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });

  test('ignores the dismissal that its own unmount causes', () => {
    const { picker, onDismiss } = renderPicker();
    screen.unmount();

    picker.onDismiss();

    expect(onDismiss).not.toHaveBeenCalled();
  });
}

beforeEach(() => jest.clearAllMocks());

test('starts at the given date in the local time zone', () => {
  expect(renderPicker().picker.value).toEqual(new Date(2027, 11, 27));
});

test.each([0, 23])('reports the local calendar date of a value at hour %i', (hour) => {
  const { picker, onChange } = renderPicker();

  picker.onValueChange({}, new Date(2028, 0, 2, hour, 30));

  expect(onChange).toHaveBeenCalledWith('2028-01-02');
});

describe(Platform.OS, isAndroid ? defineDialogTests : defineCalendarTests);
