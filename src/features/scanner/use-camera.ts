import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/src/services';

type CameraState = 'asking' | 'ready' | 'denied' | 'failed';

/** Asks for the camera, and looks again when the user comes back from the phone's settings. */
export function useCamera(): [state: CameraState, fail: () => void] {
  const { permission } = useServices().scanner;
  const [state, setState] = useState<CameraState>('asking');

  useEffect(() => {
    const fail = (): void => setState('failed');
    permission.request().then((granted) => setState(granted ? 'ready' : 'denied'), fail);
    const waking = AppState.addEventListener('change', (status) => {
      if (status === 'active') permission.state().then((now) => now === 'granted' && setState('ready'), fail);
    });
    return () => waking.remove();
  }, [permission]);

  return [state, () => setState('failed')];
}
