import { CommonActions, type NavigationAction } from '@react-navigation/native';

const TAB_ROUTES = ['Menu', 'Map', 'Records', 'SpeciesList'];

/** Opens a tab or a stack screen by its name. */
export function navigateToRoute(
  navigation: { dispatch(action: NavigationAction): void },
  route: string,
  params?: object,
): void {
  navigation.dispatch(
    TAB_ROUTES.includes(route)
      ? CommonActions.navigate('Tabs', { screen: route, params }, { pop: true })
      : CommonActions.navigate(route, params),
  );
}
