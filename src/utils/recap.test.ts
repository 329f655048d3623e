import {
  buildBill,
  buildNight,
  buildRound,
  buildStoredStop,
} from '../../test/fixtures';
import {computeRecap} from './recap';

function getTitleHolders(overrides) {
  return Object.fromEntries(
    computeRecap(buildNight(overrides)).titles.map(title => [
      title.kind,
      title.userIds,
    ]),
  );
}

it('omits titles without data', () => {
  expect(getTitleHolders({})).toEqual({host: ['ada']});
});

it('gives Marathon to the member at the most stops', () => {
  expect(
    getTitleHolders({
      stops: [buildStoredStop(), buildStoredStop({attendeeIds: ['ben']})],
    }).marathon,
  ).toEqual(['ben']);
});

it('shares a title on a tie', () => {
  expect(getTitleHolders({stops: [buildStoredStop()]}).marathon).toEqual([
    'ada',
    'ben',
  ]);
});

it('gives First Round to the earliest buyer', () => {
  const rounds = [
    buildRound({buyerId: 'ada', boughtAt: '2027-01-28T19:00:00.000Z'}),
    buildRound(),
  ];

  expect(getTitleHolders({rounds}).firstRound).toEqual(['ben']);
});

it('leaves a member who was home out of a later stop', () => {
  const night = buildNight({stops: [buildStoredStop({drinks: 2})]});
  night.members[1].homeAt = '2027-01-28T16:30:00.000Z';

  expect(computeRecap(night).drinkCount).toBe(2);
});

it('does not count a round that is on the bill twice', () => {
  const night = buildNight({
    bills: [buildBill()],
    rounds: [buildRound({isOnBill: true})],
  });

  expect(computeRecap(night).totalSpent).toEqual([
    {currency: 'GBP', amount: 3000},
  ]);
});
