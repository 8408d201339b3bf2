export function createFakeSharing() {
  const sharedUrls = [];
  const sharedFiles = [];
  return {
    sharedUrls,
    sharedFiles,
    async shareUrl(url) {
      sharedUrls.push(url);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
