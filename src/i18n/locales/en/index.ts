import account from './account.json';
import clubs from './clubs.json';
import common from './common.json';
import countingRules from './countingRules.json';
import driveDetail from './driveDetail.json';
import drives from './drives.json';
import friends from './friends.json';
import garage from './garage.json';
import invitations from './invitations.json';
import leaderboards from './leaderboards.json';
import maps from './maps.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import permissions from './permissions.json';
import places from './places.json';
import recording from './recording.json';
import replay from './replay.json';
import safety from './safety.json';
import search from './search.json';
import settings from './settings.json';
import sharing from './sharing.json';
import statistics from './statistics.json';
import sync from './sync.json';
import territory from './territory.json';
import transfer from './transfer.json';
import trips from './trips.json';
import trophies from './trophies.json';

export const en = {
  account,
  clubs,
  common,
  countingRules,
  driveDetail,
  drives,
  friends,
  garage,
  invitations,
  leaderboards,
  maps,
  notifications,
  onboarding,
  permissions,
  places,
  recording,
  replay,
  safety,
  search,
  settings,
  sharing,
  statistics,
  sync,
  territory,
  transfer,
  trips,
  trophies,
};
