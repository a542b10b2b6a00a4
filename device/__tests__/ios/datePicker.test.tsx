import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/renderApp';
import { IosDatePicker } from '../../IosDatePicker';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['performance'] }));

test.each([
  ['Done', 'Wed, Feb 3, 2027'],
  ['Cancel', 'Fri, Jan 15, 2027'],
])('changing the date and pressing %s shows %s', async (button, expected) => {
  await renderApp({ serviceOverrides: { DatePicker: IosDatePicker } });
  await pressControl('Create a goal');
  await pressControl(/^Start date/);
  const [nativePicker] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
  await fireEvent(nativePicker, 'change', {
    nativeEvent: { timestamp: new Date(2027, 1, 3, 12).getTime() },
  });
  await pressControl(button);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
