import { TransitionSpecs } from '@react-navigation/stack';
import type { StackNavigationOptions } from '@react-navigation/stack';

/** Slides a stack screen in from the left over a dimmed Home. */
export const drawerOptions: StackNavigationOptions = {
  presentation: 'transparentModal',
  cardOverlayEnabled: true,
  cardStyle: { flex: 1, backgroundColor: 'transparent' },
  gestureEnabled: true,
  gestureDirection: 'horizontal-inverted',
  // A swipe anywhere closes the drawer, not only one from the edge.
  gestureResponseDistance: 320,
  transitionSpec: {
    open: TransitionSpecs.TransitionIOSSpec,
    close: TransitionSpecs.TransitionIOSSpec,
  },
  cardStyleInterpolator: ({ current: { progress }, layouts }) => {
    const interpolateProgress = (outputRange: number[]) =>
      progress.interpolate({ inputRange: [0, 1], outputRange, extrapolate: 'clamp' });
    return {
      cardStyle: { transform: [{ translateX: interpolateProgress([-layouts.screen.width, 0]) }] },
      overlayStyle: { opacity: interpolateProgress([0, 0.55]) },
    };
  },
};
