import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/lib/dependencies';

/** Asks once, and checks again on return from the settings. `null` until the user has answered. */
export function useCameraPermission(): boolean | null {
  const { scanner } = useDependencies().device;
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    const handleFailure = (): void => setIsGranted(false);
    scanner.requestCameraPermission().then(setIsGranted, handleFailure);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') scanner.hasCameraPermission().then(setIsGranted, handleFailure);
    });
    return () => subscription.remove();
  }, [scanner]);
  return isGranted;
}
