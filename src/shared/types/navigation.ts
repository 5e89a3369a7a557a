import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Invitation } from '../../../common/invitations';
import type { DriveEventType } from './driveStatistics';
import type { LabeledDayRange } from './history';
import type { Period } from './periodStatistics';

export type RootStackParamList = {
  Onboarding: undefined;
  Drives: undefined;
  Search: { dayRange?: LabeledDayRange; placeId?: string } | undefined;
  DriveDetail: { driveId: string };
  TripDetail: { tripId: string };
  /** Here and below, `entryId` is the ID of a drive or of a trip. */
  CombineDrives: { entryId: string };
  RouteMap: { entryId: string; eventType?: DriveEventType };
  Replay: { entryId: string };
  ShareCard: { entryId: string };
  ShareMap: undefined;
  SharePeriod: { period: Period<'month' | 'year'> };
  Statistics: undefined;
  Towns: { period: Period };
  Territory: { tab: 'season' | 'allTime' } | undefined;
  Leaderboards: undefined;
  CityStandings: undefined;
  ClubStandings: undefined;
  Friends: undefined;
  HeadToHead: { userId: string };
  Clubs: undefined;
  Club: { clubId: string };
  CreateClub: undefined;
  Invitation: Invitation;
  SeasonRecap: undefined;
  /** `token` comes from a sign-in link. */
  SignIn: { token: string } | undefined;
  /** Creates the profile of a new account, or edits an existing one. */
  ProfileForm: undefined;
  Profile: undefined;
  Garage: undefined;
  DeleteAccount: undefined;
  Settings: undefined;
  BlockedDrivers: undefined;
  Places: undefined;
  Place: { placeId: string };
  Transfer: undefined;
  About: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
