import {
  computeSpending,
  getAttendeeIds,
  getNightState,
  sumAmounts,
  sumByCurrency,
} from '@nightjar/domain';
import type {UserContext, WriteContext} from '../../context';
import type {MembershipRow, NightRow} from '../../db/schema/nights';
import {monthStats} from '../../db/schema/stats';
import {dayjs, formatInstant, formatNullableInstant} from '../../time';
import {convertToWallTime} from '../events/wallTime';
import {getVisibleNight} from '../memberships/authorization';
import {listMembershipsWithNights} from '../memberships/queries';
import {getCachedSettlement} from '../payments/settlement';
import {listRounds, listStops} from '../stops/queries';
import type {MonthStats, NightStats} from './schemas';

export function getNightMonth({city, startsAt}: NightRow): string {
  return dayjs.utc(convertToWallTime(startsAt, city)).format('YYYY-MM');
}

/** Rewrites the caller's row from the source rows, so it is never stale when read. No function takes another user's id. */
export function rebuildMonthStats(
  context: WriteContext,
  month: string,
): MonthStats {
  const {nightStats, ...totals} = computeMonthStats(context, month);
  const row = context.db
    .insert(monthStats)
    .values(totals)
    .onConflictDoUpdate({
      target: [monthStats.userId, monthStats.month],
      set: totals,
    })
    .returning()
    .get();
  return {...row, nightStats};
}

export function computeMonthStats(
  context: UserContext,
  month: string,
): MonthStats {
  const {db, userId} = context;
  const monthStart = dayjs.utc(month);
  // A day on either side covers every city's UTC offset.
  const nightStats = listMembershipsWithNights(db, userId, {
    earliestStart: monthStart.subtract(1, 'day').valueOf(),
    latestStart: monthStart.add(1, 'month').add(1, 'day').valueOf(),
  })
    .filter(({night}) => getNightMonth(night) === month)
    .map(({night, membership}) => computeNightStats(context, night, membership))
    .filter(
      night =>
        night.isAttended ||
        night.drinks + night.shares.length + night.rounds.length > 0,
    );
  return {
    userId,
    month,
    nights: nightStats.filter(night => night.isAttended).length,
    spent: sumByCurrency(
      nightStats.flatMap(night => [...night.shares, ...night.rounds]),
    ),
    drinks: sumAmounts(nightStats.map(night => night.drinks)),
    nightStats,
  };
}

function computeNightStats(
  {db, userId, clock}: UserContext,
  night: NightRow,
  membership: MembershipRow,
): NightStats {
  const {id, title, city, startsAt} = getVisibleNight(night, membership);
  const hasStarted = ['live', 'ended'].includes(
    getNightState(night, clock.now()),
  );
  const member = {
    ...membership,
    homeAt: formatNullableInstant(membership.homeAt ?? membership.leftAt),
  };
  const drinkCounts = listStops(db, id, userId).map(
    stop =>
      stop.ownDrinks ??
      (getAttendeeIds(stop, [member]).includes(userId) ? stop.drinks : 0),
  );
  const {bills} = getCachedSettlement(db, night);
  return {
    id,
    title,
    city,
    startsAt: formatInstant(startsAt),
    isAttended: hasStarted && membership.rsvp === 'going',
    drinks: hasStarted ? sumAmounts(drinkCounts) : 0,
    ...computeSpending({bills, rounds: listRounds(db, id)}, userId),
  };
}
