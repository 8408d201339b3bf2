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
