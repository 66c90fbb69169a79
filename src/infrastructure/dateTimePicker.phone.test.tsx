import NativePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dateTimePicker } from './dateTimePicker';

const DATE = new Date('2027-03-28T08:00:00Z');

function buildPicker(onChange: (value: Date) => void) {
  return (
    <dateTimePicker.Picker
      mode="time"
      value={DATE}
      locale="de-DE"
      accessibilityLabel="Start"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

test('the picker reports a value to the latest onChange', () => {
  const onChange = jest.fn();
  render(buildPicker(jest.fn()));
  screen.rerender(buildPicker(onChange));
  screen.UNSAFE_getByType(NativePicker).props.onValueChange({}, DATE);
  expect(onChange).toHaveBeenCalledWith(DATE);
});

if (Platform.OS === 'android') {
  test('a re-render gives the open dialog no new props', () => {
    render(buildPicker(jest.fn()));
    const initialProps = screen.UNSAFE_getByType(NativePicker).props;
    screen.rerender(buildPicker(jest.fn()));
    expect(screen.UNSAFE_getByType(NativePicker).props).toEqual(initialProps);
  });
}
