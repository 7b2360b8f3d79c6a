import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionPrompt, Screen } from '@/components/common';
import { Viewfinder } from '@/components/photos/Viewfinder';
import { useReturnResult } from '@/hooks/submissions/useScreenResult';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useAdapters } from '@/hooks/useServices';
import type { PermissionStatus } from '@/types/adapters';

export function CameraScreen() {
  const { t } = useTranslation('submissions');
  const { camera } = useAdapters();
  const returnResult = useReturnResult();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<PermissionStatus>();

  // Checked again on a return from system settings.
  useEffect(() => {
    if (isForeground) void camera.getPermission().then(setPermission);
  }, [camera, isForeground]);

  return (
    <Screen title={t('camera.title')} isScrollable={permission !== 'granted'}>
      {permission === 'granted' && (
        <Viewfinder onCapture={(capturedPhoto) => returnResult({ capturedPhoto })} />
      )}
      {permission && permission !== 'granted' && (
        <PermissionPrompt
          icon="camera-outline"
          title={t('camera.permissionTitle')}
          message={t('camera.permissionMessage')}
          status={permission}
          onRequest={() => void camera.requestPermission().then(setPermission)}
        />
      )}
    </Screen>
  );
}
