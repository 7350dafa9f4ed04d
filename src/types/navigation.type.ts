import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Play: undefined;
  Loops: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    // Types `useNavigation` in every component.
    interface RootParamList extends StackRoutes {}
  }
}
