import {
  getAttendeeIds,
  sumAmounts,
  sumByCurrency,
  type AttendedStop,
  type Attendee,
  type BillState,
  type Currency,
  type Money,
} from '@nightjar/domain';
import {removeDuplicates} from './collections';
import {getUserIds} from './nights';

interface RecapSource {
  hostId: string;
  members: Attendee[];
  stops: (AttendedStop & {drinks: number})[];
  rounds: (Money & {buyerId: string; boughtAt: string; isOnBill: boolean})[];
  bills: {state: BillState; total: number; currency: Currency}[];
}

export type RecapTitleKind = 'host' | 'lastOneHome' | 'marathon' | 'firstRound';

export interface RecapTitle {
  kind: RecapTitleKind;
  /** Several on a tie. */
  userIds: string[];
  /** People for the host, stops for Marathon, and epoch milliseconds for the others. */
  value: number;
}

export interface Recap {
  titles: RecapTitle[];
  /** Bills, and the rounds that are not on one. */
  totalSpent: Money[];
  drinkCount: number;
  goingCount: number;
}

export function computeRecap({
  hostId,
  members,
  stops,
  rounds,
  bills,
}: RecapSource): Recap {
  const attendedIds = stops.flatMap(stop => getAttendeeIds(stop, members));
  const goingCount = members.filter(member => member.rsvp === 'going').length;
  const homeTimes = members.flatMap(({userId, homeAt}) =>
    homeAt === null ? [] : [{userId, value: Date.parse(homeAt)}],
  );
  const stopCounts = members
    .map(({userId}) => ({
      userId,
      value: attendedIds.filter(id => id === userId).length,
    }))
    .filter(score => score.value > 0);
  const roundTimes = rounds.map(round => ({
    userId: round.buyerId,
    value: Date.parse(round.boughtAt),
  }));
  const billTotals = bills
    .filter(bill => bill.state !== 'draft')
    .map(({total, currency}) => ({amount: total, currency}));
  return {
    titles: [
      {kind: 'host' as const, userIds: [hostId], value: goingCount},
      awardTitle('lastOneHome', homeTimes, Math.max),
      awardTitle('marathon', stopCounts, Math.max),
      awardTitle('firstRound', roundTimes, Math.min),
    ].filter(title => title.userIds.length > 0),
    totalSpent: sumByCurrency([
      ...billTotals,
      ...rounds.filter(round => !round.isOnBill),
    ]),
    drinkCount: sumAmounts(
      stops.map(stop => stop.drinks * getAttendeeIds(stop, members).length),
    ),
    goingCount,
  };
}

function awardTitle(
  kind: RecapTitleKind,
  scores: {userId: string; value: number}[],
  selectBest: (...values: number[]) => number,
): RecapTitle {
  const value = selectBest(...scores.map(score => score.value));
  return {
    kind,
    value,
    userIds: removeDuplicates(
      getUserIds(scores.filter(score => score.value === value)),
    ),
  };
}
