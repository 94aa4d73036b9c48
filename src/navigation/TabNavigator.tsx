import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {FavoritesScreen} from '../screens/favorites/FavoritesScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import type {TabParams} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export const TabNavigator = () => (
  <Tab.Navigator screenOptions={{headerShown: false}} tabBar={(props) => <TabBar {...props} />}>
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="Favorites" component={FavoritesScreen} />
  </Tab.Navigator>
);
