import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {FavoritesScreen} from '../screens/favorites/FavoritesScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MyRecipesScreen} from '../screens/myRecipes/MyRecipesScreen';
import {PlannerScreen} from '../screens/planner/PlannerScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import type {TabParams} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export const TabNavigator = () => (
  <Tab.Navigator screenOptions={{headerShown: false}} tabBar={(props) => <TabBar {...props} />}>
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="Search" component={SearchScreen} />
    <Tab.Screen name="Favorites" component={FavoritesScreen} />
    <Tab.Screen name="Planner" component={PlannerScreen} />
    <Tab.Screen name="MyRecipes" component={MyRecipesScreen} />
  </Tab.Navigator>
);
