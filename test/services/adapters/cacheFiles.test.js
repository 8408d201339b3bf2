import { files } from 'expo-file-system';

import { writeCacheFile } from '../../../src/services/adapters/cacheFiles';

jest.mock('expo-file-system', () => {
  const { Buffer } = require('node:buffer');
  const contents = new Map();
  class File {
    constructor(directory, name) {
      this.uri = `${directory}/${name}`;
    }
    create(options) {
      if (contents.has(this.uri) && !options?.overwrite) {
        throw new Error('File already exists');
      }
    }
    write(content, options) {
      contents.set(this.uri, Buffer.from(content, options?.encoding ?? 'utf8').toString());
    }
  }
  return { File, Paths: { cache: 'file:///cache' }, files: contents };
});

test('decodes base64 content', () => {
  const uri = writeCacheFile({ name: 'menu.png', base64: btoa('pixels') });

  expect(files.get(uri)).toBe('pixels');
});

test('replaces an earlier file of the same name', () => {
  writeCacheFile({ name: 'links.csv', text: 'old' });

  writeCacheFile({ name: 'links.csv', text: 'Café' });

  expect(files.get('file:///cache/links.csv')).toBe('Café');
});
