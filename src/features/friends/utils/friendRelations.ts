import type {
  Driver,
  FriendList,
  FriendRelation,
} from '../../../../common/api';

type ListedRelation = Exclude<FriendRelation, 'none'>;

type FriendListItem =
  | {
      type: 'heading';
      key: string;
      relation: ListedRelation;
      driverCount: number;
    }
  | { type: 'driver'; key: string; relation: FriendRelation; driver: Driver };

/** Returns the groups of `friendList` in display order. */
function listGroups(
  friendList: FriendList,
): { relation: ListedRelation; drivers: Driver[] }[] {
  return [
    { relation: 'incoming', drivers: friendList.incomingRequests },
    { relation: 'friend', drivers: friendList.friends },
    { relation: 'outgoing', drivers: friendList.outgoingRequests },
  ];
}

export function getRelation(
  friendList: FriendList,
  userId: string,
): FriendRelation {
  const group = listGroups(friendList).find(({ drivers }) =>
    drivers.some(driver => driver.userId === userId),
  );
  return group?.relation ?? 'none';
}

/** Flattens `friendList` into headings and drivers. An empty group has no heading. */
export function buildFriendListItems(friendList: FriendList): FriendListItem[] {
  return listGroups(friendList)
    .filter(({ drivers }) => drivers.length > 0)
    .flatMap(({ relation, drivers }): FriendListItem[] => [
      { type: 'heading', key: relation, relation, driverCount: drivers.length },
      ...drivers.map(driver => ({
        type: 'driver' as const,
        key: driver.userId,
        relation,
        driver,
      })),
    ]);
}
