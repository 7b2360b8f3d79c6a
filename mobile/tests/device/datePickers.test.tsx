import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from '@/adapters/AndroidDatePicker';
import { IosDatePicker } from '@/adapters/IosDatePicker';

import { renderComponent } from '../support/renderComponent';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const NOW = new Date('2027-01-09T10:00');
const YESTERDAY = new Date('2027-01-08T10:00');
const LAST_NIGHT = new Date('2027-01-08T20:00');

function renderPicker(Picker, mode) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderComponent(
    <Picker title="When" mode={mode} initialValue={NOW} maximumDate={NOW} {...handlers} />,
  );
  return handlers;
}

describe('Android', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const confirmDialog = (value) => act(() => getOpenDialog().onValueChange({}, value));

  test('a date takes one dialog', () => {
    const { onConfirm } = renderPicker(AndroidDatePicker, 'date');

    confirmDialog(YESTERDAY);

    expect(onConfirm).toHaveBeenCalledWith(YESTERDAY);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('the time dialog follows the date dialog, on the selected day', () => {
    const { onConfirm } = renderPicker(AndroidDatePicker, 'datetime');

    confirmDialog(YESTERDAY);
    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: YESTERDAY });
    confirmDialog(LAST_NIGHT);

    expect(onConfirm.mock.calls).toEqual([[LAST_NIGHT]]);
  });

  test('a time after maximumDate is limited to maximumDate', () => {
    const { onConfirm } = renderPicker(AndroidDatePicker, 'datetime');

    confirmDialog(NOW);
    confirmDialog(new Date('2027-01-09T23:00'));

    expect(onConfirm).toHaveBeenCalledWith(NOW);
  });

  test('dismissing the time dialog cancels the whole selection', () => {
    const { onConfirm, onCancel } = renderPicker(AndroidDatePicker, 'datetime');

    confirmDialog(YESTERDAY);
    getOpenDialog().onDismiss();

    expect(onCancel).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('unmounting closes the open dialog', () => {
    renderPicker(AndroidDatePicker, 'date');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('iOS', () => {
  test('the wheel value is confirmed only by Done', () => {
    const { onConfirm } = renderPicker(IosDatePicker, 'datetime');

    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, LAST_NIGHT);
    expect(onConfirm).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(LAST_NIGHT);
  });
});
