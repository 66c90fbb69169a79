import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { memoizeControl } from './memoizeControl';

const renderControl = jest.fn(({ label, onPress }: { label: string; onPress?(): unknown }) => (
  <Text onPress={onPress}>{label}</Text>
));
const Control = memoizeControl(renderControl);

beforeEach(() => {
  renderControl.mockClear();
  render(<Control label="Save" onPress={jest.fn()} />);
});

test('a new onPress causes no render', () => {
  screen.rerender(<Control label="Save" onPress={jest.fn()} />);
  expect(renderControl).toHaveBeenCalledTimes(1);
});

test('a press calls the latest onPress', () => {
  const onPress = jest.fn();
  screen.rerender(<Control label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByText('Save'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the control learns that onPress was removed', () => {
  screen.rerender(<Control label="Save" />);
  expect(screen.getByText('Save').props.onPress).toBeUndefined();
});
