import { captureRef } from 'react-native-view-shot';

import { imageCapture } from '../../../src/services/adapters/imageCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('capturePng requests a base64 PNG without rescaling', async () => {
  const viewRef = { current: {} };

  await imageCapture.capturePng(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'base64' });
});
