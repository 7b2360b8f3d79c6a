import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text, Touchable } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles, GUTTER, radius, sizes, spacing } from '@/theme';

interface FinderSheetProps {
  title: string;
  collapsedHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  children: ReactNode;
}

/** A release is projected this far ahead, so that a short flick also changes the position. */
const FLING_PROJECTION_SECONDS = 0.15;

/** A sheet over the map with two positions. Its handle can be dragged or tapped. */
export function FinderSheet({
  title,
  collapsedHeight,
  expandedHeight,
  isExpanded,
  onExpandedChange,
  children,
}: FinderSheetProps) {
  const { t } = useTranslation('stations');
  const styles = useStyles();
  // The title gives the order of the list or the number of matches.
  useAnnouncement(title);
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const targetHeight = isExpanded ? expandedHeight : collapsedHeight;
  const height = useSharedValue(targetHeight);
  const sizeStyle = useAnimatedStyle(() => ({
    height: height.get(),
    paddingBottom: -keyboardOffset.get(),
  }));
  useEffect(() => height.set(withTiming(targetHeight)), [height, targetHeight]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY([-spacing.sm, spacing.sm])
    .onChange(({ changeY }) => {
      height.set(clamp(height.get() - changeY, collapsedHeight, expandedHeight));
    })
    .onEnd(({ velocityY }) => {
      const projectedHeight = height.get() - velocityY * FLING_PROJECTION_SECONDS;
      const shouldExpand = projectedHeight > (collapsedHeight + expandedHeight) / 2;
      const restingHeight = shouldExpand ? expandedHeight : collapsedHeight;
      height.set(
        withTiming(restingHeight, {}, (isFinished) => {
          if (isFinished) scheduleOnRN(onExpandedChange, shouldExpand);
        }),
      );
    });

  return (
    <Animated.View style={[styles.sheet, sizeStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Touchable
            label={title}
            accessibilityHint={t(isExpanded ? 'sheet.collapse' : 'sheet.expand')}
            aria-expanded={isExpanded}
            onPress={() => onExpandedChange(!isExpanded)}
            style={styles.header}
          >
            <View style={styles.handle} />
            <Text variant="label">{title}</Text>
          </Touchable>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: '0 -4px 24px rgba(17, 24, 39, 0.12)',
  },
  header: {
    minHeight: sizes.touchTarget,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: GUTTER,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
}));
