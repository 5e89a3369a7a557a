import type { ClubSummary } from '../../../../common/api';

type ClubSection = 'ownClub' | 'ownCity' | 'otherCities' | 'allCities';

export type ClubListItem =
  | { type: 'heading'; key: string; section: ClubSection }
  | { type: 'club' | 'ownClub'; key: string; club: ClubSummary };

function buildSectionItems(
  section: ClubSection,
  clubs: ClubSummary[],
): ClubListItem[] {
  const type = section === 'ownClub' ? 'ownClub' : 'club';
  const clubItems = clubs.map((club): ClubListItem => ({
    type,
    key: club.id,
    club,
  }));
  return clubs.length === 0
    ? []
    : [{ type: 'heading', key: section, section }, ...clubItems];
}

/** Lists `ownClub`, then the clubs of `homeCityId`, then the others. Each club appears once. */
export function buildClubListItems(
  clubs: ClubSummary[],
  ownClub: ClubSummary | null,
  homeCityId: string | null,
): ClubListItem[] {
  const otherClubs = clubs.filter(club => club.id !== ownClub?.id);
  return [
    ...buildSectionItems('ownClub', ownClub ? [ownClub] : []),
    ...buildSectionItems(
      'ownCity',
      otherClubs.filter(club => club.city.id === homeCityId),
    ),
    ...buildSectionItems(
      homeCityId ? 'otherCities' : 'allCities',
      otherClubs.filter(club => club.city.id !== homeCityId),
    ),
  ];
}
