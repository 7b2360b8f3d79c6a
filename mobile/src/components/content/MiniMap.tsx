import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/hooks/useServices';
import { radius } from '@/theme';
import type { Coordinates } from '@/types/adapters';
import type { IconName } from '@/types/icons';

interface MiniMapProps {
  label: string;
  coordinates: Coordinates;
  icon: IconName;
}

export function MiniMap({ label, coordinates, icon }: MiniMapProps) {
  const { map } = useAdapters();
  if (!map.isAvailable) return null;

  return (
    <View style={styles.frame}>
      <map.View
        label={label}
        focusPoints={[coordinates]}
        markers={[{ id: 'location', coordinates, label, icon, isSelected: true }]}
        isInteractive={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 168, overflow: 'hidden', borderRadius: radius.card },
});
