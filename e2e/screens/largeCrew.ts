import {randomUUID} from 'node:crypto';
import {createNight} from '../support/nights';

const FIRST_NAMES = [
  'Maximiliane',
  'Karl-Friedrich',
  'Annemarie',
  'Konstantin',
  'Wilhelmine',
];
const LAST_NAMES = [
  'Schnarrenberger-Leuthe',
  'von Hohenlohe-Langenburg',
  'Oberhuber-Winterfeldt',
  'Schmidt-Großkreutz',
];

export const NIGHT_TITLE =
  'Junggesellinnenabschied in Friedrichshain-Kreuzberg';
export const PLACE_NAME = 'Gaststätte Zur letzten Instanz am Klosterviertel';

/** A live Berlin night with 20 long names, a stop, a round, a bill and a chat. Returns its host. */
export async function createLargeCrew(server) {
  const users = [];
  for (const lastName of LAST_NAMES) {
    for (const firstName of FIRST_NAMES) {
      users.push(await server.createUser(`${firstName} ${lastName}`, 'berlin'));
    }
  }
  const [host, payer, buyer] = users;
  const fields = {title: NIGHT_TITLE, city: 'berlin'};
  const nightId = await createNight(host, users.slice(1), fields);
  const stop = await host.request(`POST /nights/${nightId}/stops`, {
    id: randomUUID(),
    placeName: PLACE_NAME,
    at: '2027-01-28T20:00:00Z',
    drinks: 3,
    foods: 2,
  });
  await buyer.request(`POST /stops/${stop.id}/rounds`, {
    id: randomUUID(),
    buyerId: buyer.id,
    amount: 118_040,
    drinks: 20,
    currency: 'EUR',
    isOnBill: false,
    boughtAt: '2027-01-28T20:10:00Z',
  });
  const items = [
    'Königsberger Klopse mit Kapernsoße',
    'Schwarzwälder Kirschtorte',
  ].map(name => ({id: randomUUID(), name, price: 12_450, qty: 20}));
  await payer.request(`POST /nights/${nightId}/bills`, {
    id: randomUUID(),
    title: PLACE_NAME,
    payerId: payer.id,
    currency: 'EUR',
    mode: 'itemised',
    items,
    tip: 49_800,
    total: 547_800,
  });
  for (const user of users) {
    await user.request(`PUT /bill-items/${items[0].id}/claims/${user.id}`);
  }
  const nextNightId = await createNight(payer, [], {
    ...fields,
    startsAt: '2027-02-20T20:00:00Z',
  });
  await payer.request(`POST /nights/${nextNightId}/invites`, {
    userIds: [host.id],
  });
  return host;
}
