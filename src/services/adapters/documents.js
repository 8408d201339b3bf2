import { getDocumentAsync } from 'expo-document-picker';

// Android's file providers disagree on the type of a .csv file.
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const documents = {
  /** Resolves to `{ name, size, formDataPart }`, or to null when cancelled. */
  async pickCsvFile() {
    const { canceled, assets } = await getDocumentAsync({ type: CSV_MIME_TYPES });
    if (canceled) {
      return null;
    }
    const [{ uri, name, size }] = assets;
    return { name, size, formDataPart: { uri, name, type: 'text/csv' } };
  },
};
