export function createFakeClipboard({ clipboardText = '' } = {}) {
  const clipboard = {
    text: clipboardText,
    isBlocked: false,
    readCount: 0,
    async readText() {
      clipboard.readCount += 1;
      return clipboard.isBlocked ? '' : clipboard.text;
    },
    mayContainUrl: async () => /https?:|www\./i.test(clipboard.text),
    async writeText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
