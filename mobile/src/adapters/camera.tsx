import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import type { CameraAdapter, CameraViewProps } from '@/types/adapters';

import { createPermissionAdapter } from './permissions';
import { importPhotos } from './photoFiles';

function DeviceCamera({ ref, facing, onReady, onError, style }: CameraViewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // A shutter sound could draw attention to a witness.
      const picture = await cameraRef.current?.takePictureAsync({ shutterSound: false });
      const [photo] = await importPhotos(picture ? [picture.uri] : []);
      if (!photo) throw new Error('takePictureAsync returned no picture');
      return photo;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera: CameraAdapter = {
  ...createPermissionAdapter(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  View: DeviceCamera,
};
