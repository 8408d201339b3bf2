import { useEffect, useState } from 'react';

import { useServices } from '../../services/providers/ServicesProvider';

/**
 * Asks for camera access if the system still can, and checks again on return from Settings.
 *
 * @returns {'checking' | 'requesting' | 'granted' | 'denied'}
 */
export function useCameraPermission() {
  const { appState, camera, crashReporter } = useServices();
  const [status, setStatus] = useState('checking');

  useEffect(() => {
    async function obtainPermission() {
      let permission = await camera.getPermission();
      if (permission === 'undetermined') {
        setStatus('requesting');
        permission = await camera.requestPermission();
      }
      setStatus(permission === 'granted' ? 'granted' : 'denied');
    }
    obtainPermission().catch((error) => {
      crashReporter.recordError(error);
      setStatus('denied');
    });
  }, [camera, crashReporter]);

  useEffect(
    () =>
      appState.subscribe(async (isActive) => {
        if (isActive && (await camera.getPermission()) === 'granted') {
          setStatus('granted');
        }
      }),
    [appState, camera],
  );

  return status;
}
