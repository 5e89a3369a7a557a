import type {
  Driver,
  Friend,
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
  | { type: 'driver'; key: string; relation: ListedRelation; driver: Friend }
  | { type: 'moreRequests'; key: string };

export function countIncomingRequests(friendList: FriendList): number {
  return friendList.incomingRequestCount ?? friendList.incomingRequests.length;
}

function buildSectionItems(
  relation: ListedRelation,
  drivers: Friend[],
  driverCount = drivers.length,
): FriendListItem[] {
  const driverItems = drivers.map((driver): FriendListItem => ({
    type: 'driver',
    key: `${relation}/${driver.userId}`,
    relation,
    driver,
  }));
  return drivers.length === 0
    ? []
    : [
        { type: 'heading', key: relation, relation, driverCount },
        ...driverItems,
      ];
}

/** Flattens `friendList` into sections. `requesters` are the senders of the requests loaded so far. */
export function buildFriendListItems(
  friendList: FriendList,
  requesters: Driver[],
): FriendListItem[] {
  const requestCount = countIncomingRequests(friendList);
  const requestItems = buildSectionItems('incoming', requesters, requestCount);
  if (requesters.length < requestCount) {
    requestItems.push({ type: 'moreRequests', key: 'moreRequests' });
  }
  return [
    ...requestItems,
    ...buildSectionItems('friend', friendList.friends),
    ...buildSectionItems('outgoing', friendList.outgoingRequests),
  ];
}
