import { useEffect, useState } from 'react';

import { attemptServiceCall } from '../../services/attemptServiceCall';
import type { PermissionState } from '../../services/PermissionService';
import { useServices } from '../../services/ServicesContext';

export type CameraPermission = 'checking' | 'asking' | 'granted' | 'denied';

async function resolvesToGranted(getState: () => Promise<PermissionState>): Promise<boolean> {
  const result = await attemptServiceCall(getState);
  return result.ok && result.value === 'granted';
}

/** Asks for the camera once, and checks again without asking on each return to the app. */
export function useCameraPermission(): CameraPermission {
  const { permissions, lifecycle } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('checking');
  const isSettled = permission === 'granted' || permission === 'denied';

  useEffect(() => {
    async function acquirePermission(): Promise<boolean> {
      if (await resolvesToGranted(() => permissions.checkCamera())) {
        return true;
      }
      setPermission('asking');
      return resolvesToGranted(() => permissions.requestCamera());
    }
    void acquirePermission().then((isGranted) => setPermission(isGranted ? 'granted' : 'denied'));
  }, [permissions]);

  useEffect(() => {
    async function recheckPermission(): Promise<void> {
      const isGranted = await resolvesToGranted(() => permissions.checkCamera());
      setPermission(isGranted ? 'granted' : 'denied');
    }
    return isSettled ? lifecycle.onResume(recheckPermission) : undefined;
  }, [permissions, lifecycle, isSettled]);

  return permission;
}
