import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Every screen's name and parameters. Each flow adds its own in `routes.ts`. */
export type RootParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type RouteName = keyof RootParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParamList, Name>;

export type RouteDefinition<Name extends RouteName = RouteName> = {
  [Key in Name]: {
    name: Key;
    component: ComponentType<ScreenProps<Key>>;
    /** The screen's address under `landfall://`. */
    path: string;
    /** Also reachable before sign-in. */
    isPublic?: boolean;
  };
}[Name];
