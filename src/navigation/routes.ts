import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Each screen's parameters by its name. A feature adds its own, in its `feature.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled by declaration merging
export interface Routes {}

export type RouteList = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RouteList, Name>;

/** Each is required when it is first opened, so a launch runs none of its code. */
export type Screens = { readonly [Name in keyof Routes]?: () => ComponentType<ScreenProps<Name>> };

export interface ScreenSet {
  readonly screens?: Screens;
  /** On these, a drag from the edge file must not start the back swipe. */
  readonly boardScreens?: Screens;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation is given its types
    interface RootParamList extends Routes {}
  }
}
