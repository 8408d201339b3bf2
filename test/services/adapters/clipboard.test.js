import * as Clipboard from 'expo-clipboard';
import { Platform } from 'react-native';

import { clipboard } from '../../../src/services/adapters/clipboard';

jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(),
  hasStringAsync: jest.fn(),
  hasUrlAsync: jest.fn(),
  setStringAsync: jest.fn(),
}));

function setClipboardText(text) {
  Clipboard.getStringAsync.mockReset().mockResolvedValue(text);
  Clipboard.hasStringAsync.mockResolvedValue(text !== '');
  Clipboard.hasUrlAsync.mockImplementation(async () => {
    if (Platform.OS === 'android') {
      throw new Error('hasUrlAsync is not available on android');
    }
    return text.startsWith('https://');
  });
}

test('readText returns the text', async () => {
  setClipboardText('hello');

  expect(await clipboard.readText()).toBe('hello');
});

test('readText returns an empty string when access is refused', async () => {
  Clipboard.getStringAsync.mockRejectedValue(new Error('Access denied'));

  expect(await clipboard.readText()).toBe('');
});

test.each([
  ['a URL', 'https://example.com/a', true],
  ['an empty clipboard', '', false],
  ['plain text', 'hello', Platform.OS === 'android'],
])('mayContainUrl classifies %s', async (_description, text, expected) => {
  setClipboardText(text);

  expect(await clipboard.mayContainUrl()).toBe(expected);
});

test('mayContainUrl does not read the content', async () => {
  setClipboardText('https://example.com/a');

  await clipboard.mayContainUrl();

  expect(Clipboard.getStringAsync).not.toHaveBeenCalled();
});

test('writeText writes the text', async () => {
  Clipboard.setStringAsync.mockResolvedValue(true);

  await clipboard.writeText('hello');

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('hello');
});

test('writeText rejects when the system refuses', async () => {
  Clipboard.setStringAsync.mockResolvedValue(false);

  await expect(clipboard.writeText('hello')).rejects.toThrow('refused');
});
