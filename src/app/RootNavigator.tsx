import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  DeleteAccountScreen,
  ProfileFormScreen,
  ProfileScreen,
  SignInLinkListener,
  SignInScreen,
} from '../features/account';
import {
  ClubScreen,
  ClubsScreen,
  ClubStandingsScreen,
  CreateClubScreen,
} from '../features/clubs';
import { DriveDetailScreen, RouteMapScreen } from '../features/drives';
import { FriendsScreen, HeadToHeadScreen } from '../features/friends';
import { GarageScreen } from '../features/garage';
import { SearchScreen } from '../features/history';
import { InvitationPrompt, InvitationScreen } from '../features/invitations';
import {
  CityStandingsScreen,
  LeaderboardsScreen,
} from '../features/leaderboards';
import { OnboardingScreen } from '../features/onboarding';
import { PlaceScreen, PlacesScreen } from '../features/places';
import { ReplayScreen } from '../features/replay';
import { BlockedDriversScreen } from '../features/safety';
import {
  AboutScreen,
  LicensesScreen,
  PrivacyScreen,
  SettingsScreen,
} from '../features/settings';
import {
  ShareCardScreen,
  ShareMapScreen,
  SharePeriodScreen,
} from '../features/sharing';
import { StatisticsScreen, TownsScreen } from '../features/statistics';
import { TerritoryScreen } from '../features/territory';
import { TransferScreen } from '../features/transfer';
import { CombineDrivesScreen, TripDetailScreen } from '../features/trips';
import { SeasonRecapScreen } from '../features/trophies';
import { colors } from '../shared/constants/theme';
import { useIsRecording } from '../shared/hooks/useIsRecording';
import { useServices } from '../shared/hooks/useServices';
import type { RootStackParamList } from '../shared/types/navigation';
import { HomeScreen } from './home/HomeScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
  },
};

export function RootNavigator() {
  const { onboardingStore } = useServices();
  const isRecording = useIsRecording();

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={
          onboardingStore.getState().isComplete ? 'Drives' : 'Onboarding'
        }
        screenOptions={{
          headerShown: false,
          gestureEnabled: !isRecording,
          // A full-screen back swipe would compete with maps, charts and the scrub bar.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Drives" component={HomeScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="DriveDetail" component={DriveDetailScreen} />
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen name="CombineDrives" component={CombineDrivesScreen} />
        <Stack.Screen name="RouteMap" component={RouteMapScreen} />
        <Stack.Screen name="Replay" component={ReplayScreen} />
        <Stack.Screen name="ShareCard" component={ShareCardScreen} />
        <Stack.Screen name="ShareMap" component={ShareMapScreen} />
        <Stack.Screen name="SharePeriod" component={SharePeriodScreen} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="Towns" component={TownsScreen} />
        <Stack.Screen name="Territory" component={TerritoryScreen} />
        <Stack.Screen name="Leaderboards" component={LeaderboardsScreen} />
        <Stack.Screen name="CityStandings" component={CityStandingsScreen} />
        <Stack.Screen name="ClubStandings" component={ClubStandingsScreen} />
        <Stack.Screen name="Friends" component={FriendsScreen} />
        <Stack.Screen name="HeadToHead" component={HeadToHeadScreen} />
        <Stack.Screen name="Clubs" component={ClubsScreen} />
        <Stack.Screen name="Club" component={ClubScreen} />
        <Stack.Screen name="CreateClub" component={CreateClubScreen} />
        <Stack.Screen name="Invitation" component={InvitationScreen} />
        <Stack.Screen name="SeasonRecap" component={SeasonRecapScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Garage" component={GarageScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="BlockedDrivers" component={BlockedDriversScreen} />
        <Stack.Screen name="Places" component={PlacesScreen} />
        <Stack.Screen name="Place" component={PlaceScreen} />
        <Stack.Screen name="Transfer" component={TransferScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
      <SignInLinkListener />
      <InvitationPrompt />
    </NavigationContainer>
  );
}
