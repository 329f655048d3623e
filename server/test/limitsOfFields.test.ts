import {expect, it} from 'vitest';
import {callOperation} from './authorization/operations';
import {
  createImage,
  readStoredData,
  startScenario,
} from './authorization/scenario';
import {buildValidInput} from './authorization/validInputs';
import {buildItem} from './support/nights';

const setText = field => length => ({body: {[field]: 'é'.repeat(length)}});
const setNumber = field => value => ({body: {[field]: value}});
const setItems = (items, total) => ({body: {mode: 'itemised', items, total}});

const setItemCount = count =>
  setItems(
    Array.from({length: count}, () => buildItem(1)),
    count,
  );
const setItemName = length =>
  setItems([{...buildItem(1), name: 'é'.repeat(length)}], 1);
const setItemPrice = price => ({
  body: {state: 'draft', items: [buildItem(price)]},
});
const setItemQuantity = qty => setItems([buildItem(1, qty)], qty);
const setEmail = length => ({
  body: {email: '@example.com'.padStart(length, 'a')},
});
const setBodyBytes = byteCount => ({
  body: {padding: 'a'.repeat(byteCount - '{"padding":""}'.length)},
});
const setPhotoBytes = async byteCount => ({
  photo: Buffer.concat([await createImage()], byteCount),
});
const setPhotoPixels = async pixelCount => ({
  photo: await createImage(10_000, Math.ceil(pixelCount / 10_000)),
});

// prettier-ignore
const FIELD_LIMITS = [
  ['POST /auth/magic',               'email',          254,           setEmail],
  ['PATCH /me',                      'displayName',    50,            setText('displayName')],
  ['PUT /me/photo',                  'bytes',          15_728_640,    setPhotoBytes],
  ['PUT /me/photo',                  'pixels',         50_000_000,    setPhotoPixels],
  ['POST /nights',                   'title',          120,           setText('title')],
  ['PATCH /nights/{nightId}',        'title',          120,           setText('title')],
  ['POST /nights/{nightId}/start',   'the JSON body',  262_144,       setBodyBytes],
  ['POST /nights/{nightId}/guests',  'displayName',    50,            setText('displayName')],
  ['POST /nights/{nightId}/stops',   'placeName',      120,           setText('placeName')],
  ['POST /nights/{nightId}/stops',   'address',        200,           setText('address')],
  ['PATCH /stops/{stopId}',          'drinks',         999,           setNumber('drinks')],
  ['PUT /stops/{stopId}/own-drinks', 'drinks',         999,           setNumber('drinks')],
  ['POST /stops/{stopId}/rounds',    'amount',         1_000_000_000, setNumber('amount')],
  ['POST /nights/{nightId}/bills',   'title',          120,           setText('title')],
  ['POST /nights/{nightId}/bills',   'total',          1_000_000_000, setNumber('total')],
  ['POST /nights/{nightId}/bills',   'items',          300,           setItemCount],
  ['POST /nights/{nightId}/bills',   'an item name',   120,           setItemName],
  ['POST /nights/{nightId}/bills',   'an item price',  1_000_000_000, setItemPrice],
  ['POST /nights/{nightId}/bills',   'an item qty',    999,           setItemQuantity],
  ['EMIT message:send',              'body',           4000,          setText('body')],
];

it.each(FIELD_LIMITS)(
  '%s limits %s to %d',
  async (operation, _field, limit, buildOverrides) => {
    const scenario = await startScenario();
    const {server, host} = scenario;
    async function callWithSize(size) {
      const input = await buildValidInput(operation, scenario, host);
      const {body, photo} = await buildOverrides(size);
      return callOperation(host, operation, {
        ...input,
        photo,
        body: {...input.body, ...body},
      });
    }
    const initialData = await readStoredData(server);

    const refusal = await callWithSize(limit + 1);

    expect(refusal.body.error.message).toContain(String(limit));
    expect(await readStoredData(server)).toEqual(initialData);
    expect((await callWithSize(limit)).status).toBe(200);
  },
);
