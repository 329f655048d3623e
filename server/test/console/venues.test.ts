import {expect, it} from 'vitest';
import {startWithOperator} from '../support/console';

const FORM = {
  name: 'Zither Inn',
  type: 'bar',
  address: '',
  lat: '51,51',
  lng: '-0.1',
};

async function startWithImportedVenue() {
  const {operator, user} = await startWithOperator();
  const upload = await operator.uploadFile(
    '/admin/venues/import',
    'name,type,lat,lng\nZither Arms,pub,51.5,-0.1',
  );
  await operator.submitForm(upload.headers.location).expect(303);
  const listVenues = async () =>
    (await user.getJson('/venues?lat=51.5&lng=-0.1&search=zither')).venues;
  const [venue] = await listVenues();
  return {operator, listVenues, venuePath: `/admin/venues/${venue.id}`};
}

it('finds an imported venue', async () => {
  const {operator} = await startWithImportedVenue();
  expect(
    await operator.getPage('/admin/venues?city=london&search=zither'),
  ).toContain('Zither Arms');
});

it('saves an edit', async () => {
  const {operator, venuePath, listVenues} = await startWithImportedVenue();
  await operator.submitForm(venuePath, FORM);
  expect(await listVenues()).toMatchObject([
    {name: 'Zither Inn', type: 'bar', lat: 51.51},
  ]);
});

it.each([
  [{name: ' '}, /Enter a name/],
  [{lat: '15.5'}, /not in London/],
])('rejects the edit %o', async (changes, expectedMessage) => {
  const {operator, venuePath} = await startWithImportedVenue();
  await operator
    .submitForm(venuePath, {...FORM, ...changes})
    .expect(400, expectedMessage);
});

it('deletes a venue', async () => {
  const {operator, venuePath, listVenues} = await startWithImportedVenue();
  await operator.submitForm(`${venuePath}/delete`);
  expect(await listVenues()).toEqual([]);
});
