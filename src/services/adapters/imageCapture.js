import { captureRef } from 'react-native-view-shot';

export const imageCapture = {
  /** Resolves to a base64 PNG with the view's size in physical pixels. */
  capturePng: (viewRef) => captureRef(viewRef, { format: 'png', result: 'base64' }),
};
