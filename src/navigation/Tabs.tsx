import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MapScreen } from '~/features/map/MapScreen';
import { MenuScreen } from '~/features/menu/MenuScreen';
import { RecordsScreen } from '~/features/records/RecordsScreen';
import { SpeciesListScreen } from '~/features/species/SpeciesListScreen';

import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  initialRouteName: 'Map',
  backBehavior: 'initialRoute',
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Menu: MenuScreen,
    Map: MapScreen,
    Records: RecordsScreen,
    SpeciesList: SpeciesListScreen,
  },
});
