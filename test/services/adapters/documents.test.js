import { getDocumentAsync } from 'expo-document-picker';

import { documents } from '../../../src/services/adapters/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('pickCsvFile returns a part for FormData', async () => {
  const asset = { uri: 'file:///cache/1.csv', name: 'links.csv', size: 12 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await documents.pickCsvFile()).toEqual({
    name: 'links.csv',
    size: 12,
    formDataPart: { uri: 'file:///cache/1.csv', name: 'links.csv', type: 'text/csv' },
  });
});

test('pickCsvFile returns null when cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickCsvFile()).toBeNull();
});
