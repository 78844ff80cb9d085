import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Role } from '../session/roles';

export type TabParams = Record<'Checkout' | 'Products' | 'Stock' | 'Reports' | 'More', undefined>;

/** The parameters of each stack screen. Each feature's routes.ts adds its own by module augmentation. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type RouteName = keyof RouteParams;
/** React Navigation needs a type alias here: an interface has no index signature. */
export type StackParams = { [Name in RouteName]: RouteParams[Name] };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParams, Name>;

/** A feature's stack screens. A screen is registered only for members who have at least its `role`. */
export type RouteTable = { [Name in RouteName]?: { screen: ComponentType<ScreenProps<Name>>; role: Role } };

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
