export function createFakeDocuments() {
  const documents = { nextFile: null, pickCsvFile: async () => documents.nextFile };
  return documents;
}
