// The mock that @gorhom/bottom-sheet ships cannot open or close a modal.
import { useImperativeHandle, useState } from 'react';

export { ScrollView as BottomSheetScrollView } from 'react-native';

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}
