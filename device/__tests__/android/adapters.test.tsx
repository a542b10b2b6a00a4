import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { AndroidDatePicker } from '../../AndroidDatePicker';
import { playHaptic } from '../../haptics';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

test('the date picker reports the local day', async () => {
  const onSelect = jest.fn();
  await render(<AndroidDatePicker value="2027-01-15" onSelect={onSelect} onCancel={jest.fn()} />);
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 1, 3, 23, 30));
  expect(onSelect).toHaveBeenCalledWith('2027-02-03');
});

test('the date picker is not reopened by a re-render', async () => {
  const createPicker = () => (
    <AndroidDatePicker value="2027-01-15" onSelect={jest.fn()} onCancel={jest.fn()} />
  );
  const { rerender } = await render(createPicker());
  await rerender(createPicker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test.each(['tap', 'success'])('the %s haptic uses the call that needs no permission', (kind) => {
  playHaptic(kind);
  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(1);
});
