import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { WelcomeScreen } from '../features/access/screens/WelcomeScreen';
import { DirectionsScreen } from '../features/directions/screens/DirectionsScreen';
import { AlmostFitsScreen } from '../features/family/screens/AlmostFitsScreen';
import { FamilyDatesScreen } from '../features/family/screens/FamilyDatesScreen';
import { FamilyGroupScreen } from '../features/family/screens/FamilyGroupScreen';
import { FamilyResultsScreen } from '../features/family/screens/FamilyResultsScreen';
import { MemberFormScreen } from '../features/family/screens/MemberFormScreen';
import { ItineraryScreen } from '../features/itinerary/screens/ItineraryScreen';
import { StopFormScreen } from '../features/itinerary/screens/StopFormScreen';
import { PlaceDetailScreen } from '../features/place/screens/PlaceDetailScreen';
import { PriceCompareScreen } from '../features/pricing/screens/PriceCompareScreen';
import { MyDataScreen } from '../features/privacy/screens/MyDataScreen';
import { NoteScreen } from '../features/saved/screens/NoteScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';
import { TipsScreen } from '../features/tips/screens/TipsScreen';
import { TripDatesScreen } from '../features/trip/screens/TripDatesScreen';
import { useAccessStore, useToastStore } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Forms are pushed, not presented as native modals, which would cover the toasts.
const GUIDE_SCREENS = {
  Tabs: TabNavigator,
  Search: SearchScreen,
  PlaceDetail: PlaceDetailScreen,
  PriceCompare: PriceCompareScreen,
  Directions: DirectionsScreen,
  FamilyGroup: FamilyGroupScreen,
  FamilyDates: FamilyDatesScreen,
  FamilyResults: FamilyResultsScreen,
  AlmostFits: AlmostFitsScreen,
  MemberForm: MemberFormScreen,
  TripDates: TripDatesScreen,
  Itinerary: ItineraryScreen,
  StopForm: StopFormScreen,
  Note: NoteScreen,
  Tips: TipsScreen,
};

// On iOS a full-screen back swipe would compete with panning the map.
const SCREEN_OPTIONS = { Directions: { fullScreenGestureEnabled: false } };

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const accessKind = useAccessStore((state) => state.access.kind);
  const needsWelcome = useAccessStore((state) => state.needsWelcome);
  const hideToast = useToastStore((state) => state.hideToast);
  const hasAccess = accessKind !== 'expired';
  const opensOnWelcome = !hasAccess || (needsWelcome && accessKind === 'trial');

  // A toast's action may lead to a screen that expiry removes.
  useEffect(() => {
    if (!hasAccess) hideToast();
  }, [hasAccess, hideToast]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  // The key restarts the stack when access begins or ends.
  return (
    <NavigationContainer key={String(hasAccess)} theme={theme}>
      <Stack.Navigator
        initialRouteName={opensOnWelcome ? 'Welcome' : 'Tabs'}
        screenOptions={{ headerShown: false }}
      >
        {hasAccess &&
          Object.entries(GUIDE_SCREENS).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={SCREEN_OPTIONS[name]}
            />
          ))}

        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="MyData" component={MyDataScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
