import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ActivitiesScreen } from '../features/activities/screens/ActivitiesScreen';
import { DealsScreen } from '../features/deals/screens/DealsScreen';
import { FoodScreen } from '../features/food/screens/FoodScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { SavedScreen } from '../features/saved/screens/SavedScreen';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Activities" component={ActivitiesScreen} />
      <Tab.Screen name="Food" component={FoodScreen} />
      <Tab.Screen name="Deals" component={DealsScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
    </Tab.Navigator>
  );
}
