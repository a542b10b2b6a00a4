import { render, screen } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';

import { App } from '../../src/App';
import { readFileText } from '../../src/domain/files/fileText';
import { buildPickedFile } from '../../test/builders';
import { phoneServices } from '../phoneServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: jest.fn() }) }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ canceled: true, assets: null }),
}));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['performance'] }));

test("the app starts on the phone's services", async () => {
  await render(<App services={phoneServices} />);
  expect(await screen.findByText('Create your first goal')).toBeOnTheScreen();
});

test('a cancelled file pick gives no file', async () => {
  expect(await phoneServices.files.pickFile()).toBeNull();
});

test.each(['utf8', 'utf16le'])("%s is decoded without the runtime's help", async (encoding) => {
  const file = buildPickedFile(Buffer.from('\ufeffΔώρο 貯金 🎁', encoding));
  expect(await readFileText(file)).toBe('Δώρο 貯金 🎁');
});
