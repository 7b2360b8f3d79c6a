import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, View } from 'react-native';

import type { CameraViewProps, PhotoDataUri } from '@/types/adapters';

/** A street at dusk, as pairs of fill colour and SVG path, back to front. */
const SCENE_LAYERS = [
  ['#F6C89F', 'M0 0h900v1200H0z'],
  ['#FDEBC8', 'M560 330a80 80 0 1 0 1 0z'],
  ['#8A7F9C', 'M0 800V470h150v90h110V380h170v230h140v-90h180v110h150v170z'],
  ['#5C5675', 'M0 800V640h230v60h190V590h160v130h320v80z'],
  ['#353A4D', 'M0 800h900v400H0z'],
  ['#E9D9A6', 'M40 1060h160v14H40zM370 1060h160v14H370zM700 1060h160v14H700z'],
  ['#F4F6FA', 'M230 940v-85h210v-75h125l50 75h65v85z'],
  ['#1B1F2E', 'M460 797h95l38 58H460zM320 900a42 42 0 1 0 1 0zM590 900a42 42 0 1 0 1 0z'],
] as const;

function drawScene(): PhotoDataUri {
  const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
  const context = canvas.getContext('2d')!;
  for (const [color, path] of SCENE_LAYERS) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return canvas.toDataURL('image/jpeg');
}

export function DrawnCamera({ ref, onReady, style }: CameraViewProps) {
  const [photo] = useState(drawScene);
  useImperativeHandle(ref, () => ({ takePhoto: async () => photo }));
  useEffect(() => onReady(), [onReady]);
  return (
    <View style={style}>
      <Image source={{ uri: photo }} style={{ flex: 1 }} />
    </View>
  );
}
