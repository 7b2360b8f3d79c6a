import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSupportTimeout } from '@/hooks/useQuickExit';
import { createStyles } from '@/theme';

import { coreRoutes } from './coreRoutes';
import { ScreenScope } from './ScreenScope';
import { serviceRoutes } from './serviceRoutes';
import { submissionRoutes } from './submissionRoutes';

const Stack = createStackNavigator();

const routes = Object.entries({ ...coreRoutes, ...submissionRoutes, ...serviceRoutes });

export function RootStack() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  useSupportTimeout();

  return (
    <Stack.Navigator
      initialRouteName="Home"
      screenOptions={{ headerShown: false, cardStyle: styles.card }}
      screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
    >
      {routes.map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name}
          // `RouteTable` has already checked each component against its route's parameters.
          component={component as ComponentType}
          options={isMotionReduced ? { ...options, animation: 'none' } : options}
        />
      ))}
    </Stack.Navigator>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flex: 1, backgroundColor: colors.background },
}));
