import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `refetch` each time the user returns to this screen from another. */
export function useRefetchOnFocus(refetch) {
  const navigation = useNavigation();
  // Joins a fetch in progress, such as that of the first mount.
  const handleFocus = useEffectEvent(() => refetch({ cancelRefetch: false }));
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
}
