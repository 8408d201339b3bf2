import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigationRef } from '../src/routes/navigationRef';

// Phones swap the 'left' and 'right' of Text in a right-to-left layout, and draw no focus ring
// inside a field. These rules make the browser do the same.
const PHONE_CSS = `
  [dir='rtl'] div[style*='text-align: left'], [dir='rtl'] h1[style*='text-align: left'] {
    text-align: right !important;
  }
  [dir='rtl'] div[style*='text-align: right'] { text-align: left !important; }
  [dir='rtl'] [style*='direction: ltr'] div[style*='text-align: left'] { text-align: left !important; }
  [dir='rtl'] [style*='direction: ltr'] div[style*='text-align: right'] { text-align: right !important; }
  input, textarea { outline: none; }
  * { scrollbar-width: none; }
`;

/** Gives the app a phone's layout direction, and gives end-to-end tests its navigation. */
export function BrowserPreview({ services, children }) {
  useEffect(() => {
    window.atajoNavigation = navigationRef;
  }, []);
  return (
    <View dir={services.localization.isRtl() ? 'rtl' : 'ltr'} style={styles.preview}>
      <style>{PHONE_CSS}</style>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
