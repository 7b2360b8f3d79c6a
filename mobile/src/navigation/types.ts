import type { ParamListBase } from '@react-navigation/native';
import type { StackNavigationOptions, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { CoreParamList } from './coreRoutes';
import type { ServiceParamList } from './serviceRoutes';
import type { SubmissionParamList } from './submissionRoutes';

export type RootStackParamList = CoreParamList & SubmissionParamList & ServiceParamList;

export type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = StackScreenProps<RootStackParamList, Name>;

export type RouteTable<ParamList extends ParamListBase> = {
  [Name in keyof ParamList & RouteName]: {
    component: ComponentType<ScreenProps<Name>>;
    options?: StackNavigationOptions;
  };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
