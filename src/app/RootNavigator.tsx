import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInLinkListener } from '../features/account/components/SignInLinkListener';
import { DeleteAccountScreen } from '../features/account/screens/DeleteAccountScreen';
import { ProfileFormScreen } from '../features/account/screens/ProfileFormScreen';
import { ProfileScreen } from '../features/account/screens/ProfileScreen';
import { SignInScreen } from '../features/account/screens/SignInScreen';
import { ClubScreen } from '../features/clubs/screens/ClubScreen';
import { ClubsScreen } from '../features/clubs/screens/ClubsScreen';
import { CreateClubScreen } from '../features/clubs/screens/CreateClubScreen';
import { DriveDetailScreen } from '../features/driveDetail/screens/DriveDetailScreen';
import { RouteMapScreen } from '../features/driveDetail/screens/RouteMapScreen';
import { DrivesScreen } from '../features/drives/screens/DrivesScreen';
import { FriendsScreen } from '../features/friends/screens/FriendsScreen';
import { HeadToHeadScreen } from '../features/friends/screens/HeadToHeadScreen';
import { GarageScreen } from '../features/garage/screens/GarageScreen';
import { CityStandingsScreen } from '../features/leaderboards/screens/CityStandingsScreen';
import { LeaderboardsScreen } from '../features/leaderboards/screens/LeaderboardsScreen';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import { ReplayScreen } from '../features/replay/screens/ReplayScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { LicensesScreen } from '../features/settings/screens/LicensesScreen';
import { PrivacyScreen } from '../features/settings/screens/PrivacyScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { ShareCardScreen } from '../features/sharing/screens/ShareCardScreen';
import { TerritoryScreen } from '../features/territory/screens/TerritoryScreen';
import { TransferScreen } from '../features/transfer/screens/TransferScreen';
import { SeasonRecapScreen } from '../features/trophies/screens/SeasonRecapScreen';
import { colors } from '../shared/constants/theme';
import { useIsRecording } from '../shared/hooks/useIsRecording';
import { useServices } from '../shared/hooks/useServices';
import type { RootStackParamList } from '../shared/types/navigation';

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
        <Stack.Screen name="Drives" component={DrivesScreen} />
        <Stack.Screen name="DriveDetail" component={DriveDetailScreen} />
        <Stack.Screen name="RouteMap" component={RouteMapScreen} />
        <Stack.Screen name="Replay" component={ReplayScreen} />
        <Stack.Screen name="ShareCard" component={ShareCardScreen} />
        <Stack.Screen name="Territory" component={TerritoryScreen} />
        <Stack.Screen name="Leaderboards" component={LeaderboardsScreen} />
        <Stack.Screen name="CityStandings" component={CityStandingsScreen} />
        <Stack.Screen name="Friends" component={FriendsScreen} />
        <Stack.Screen name="HeadToHead" component={HeadToHeadScreen} />
        <Stack.Screen name="Clubs" component={ClubsScreen} />
        <Stack.Screen name="Club" component={ClubScreen} />
        <Stack.Screen name="CreateClub" component={CreateClubScreen} />
        <Stack.Screen name="SeasonRecap" component={SeasonRecapScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Garage" component={GarageScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Transfer" component={TransferScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
      <SignInLinkListener />
    </NavigationContainer>
  );
}
