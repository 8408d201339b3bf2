import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker } from '../../../src/services/adapters/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = Date.UTC(2030, 0, 1, 12);
const CHOSEN_DAY = new Date(Date.UTC(2030, 5, 2, 12));
const CHOSEN_TIME = new Date(Date.UTC(2030, 5, 2, 18, 30));

function createPicker(props) {
  return <dateTimePicker.Picker value={VALUE} minimumValue={0} onDismiss={jest.fn()} {...props} />;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  test('the inline picker reports epoch milliseconds', () => {
    const onChange = jest.fn();
    render(createPicker({ onChange }));

    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, CHOSEN_TIME);

    expect(onChange).toHaveBeenCalledWith(CHOSEN_TIME.getTime());
  });
} else {
  test('the time dialog follows on the chosen day', async () => {
    render(createPicker());

    await act(async () => getOpenDialog().onValueChange({}, CHOSEN_DAY));

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: CHOSEN_DAY });
  });

  test('the dialogs report epoch milliseconds', async () => {
    const onChange = jest.fn();
    render(createPicker({ onChange }));

    await act(async () => getOpenDialog().onValueChange({}, CHOSEN_DAY));
    await act(async () => getOpenDialog().onValueChange({}, CHOSEN_TIME));

    expect(onChange.mock.calls).toEqual([[CHOSEN_TIME.getTime()]]);
  });

  test('dismissing a dialog changes nothing', async () => {
    const onChange = jest.fn();
    render(createPicker({ onChange }));

    await act(async () => getOpenDialog().onDismiss());

    expect(onChange).not.toHaveBeenCalled();
  });

  test.each(['onDismiss', 'onError'])("the dialog's %s closes the picker", async (eventName) => {
    const onDismiss = jest.fn();
    render(createPicker({ onDismiss }));

    await act(async () => getOpenDialog()[eventName]());

    expect(onDismiss).toHaveBeenCalled();
  });

  test('a render does not reopen the dialog', () => {
    render(createPicker());

    screen.rerender(createPicker({ minimumValue: 1 }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
