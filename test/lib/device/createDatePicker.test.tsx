import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatePicker } from '@/lib/device/createDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const onSelect = jest.fn();
const onDismiss = jest.fn();

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const { Picker, presentation } = createDatePicker();
  render(<Picker date="2027-03-31" onSelect={onSelect} onDismiss={onDismiss} />);

  const nativePicker = platform === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return { Picker, presentation, nativeProps: (nativePicker as jest.Mock).mock.lastCall[0] };
}

afterEach(() => jest.clearAllMocks());

describe.each([
  ['ios', 'inline'],
  ['android', 'dialog'],
] as const)('on %s', (platform, expectedPresentation) => {
  it(`has the ${expectedPresentation} presentation`, () => {
    expect(renderPicker(platform).presentation).toBe(expectedPresentation);
  });

  it('opens at local noon', () => {
    expect(renderPicker(platform).nativeProps.value).toEqual(new Date(2027, 2, 31, 12));
  });

  it.each([0, 23])('reports the local calendar date of a selection at hour %i', (hour) => {
    renderPicker(platform).nativeProps.onValueChange(CHANGE_EVENT, new Date(2027, 3, 1, hour, 30));

    expect(onSelect).toHaveBeenCalledWith('2027-04-01');
  });
});

describe('the Android dialog', () => {
  it('opens once when its callbacks change', () => {
    const { Picker } = renderPicker('android');

    screen.rerender(<Picker date="2027-03-31" onSelect={jest.fn()} onDismiss={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it.each(['onDismiss', 'onError'])('reports %s as a dismissal', (callbackName) => {
    renderPicker('android').nativeProps[callbackName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes on unmount', () => {
    renderPicker('android');
    jest.mocked(DateTimePickerAndroid.dismiss).mockClear();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
