const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==';

export function createFakePhotos({ canSavePhotos = true } = {}) {
  const photos = {
    canSave: canSavePhotos,
    savedFiles: [],
    nextImage: null,
    async savePng(file) {
      if (!photos.canSave) {
        return 'denied';
      }
      photos.savedFiles.push(file);
      return 'saved';
    },
    pickImage: async () => photos.nextImage,
  };
  return photos;
}

export function createFakeImageCapture() {
  return { capturePng: async () => ONE_PIXEL_PNG };
}

export function createFakeDocuments() {
  const documents = { nextFile: null, pickCsvFile: async () => documents.nextFile };
  return documents;
}
