import {describe, expect, it} from 'vitest';
import {startWithOperator} from '../support/console';

const DEFAULTS = 'venue=Hall&lat=51.5&lng=-0.1';
const MAX_FILE_BYTES = 50 * 1024 ** 2;

async function uploadEvents(operator, content, query = DEFAULTS) {
  const response = await operator
    .uploadFile('/admin/import', content, {city: 'london'})
    .expect(303);
  return `${response.headers.location}&${query}`;
}

async function importEvents(operator, content, query?) {
  const response = await operator
    .submitForm(await uploadEvents(operator, content, query))
    .expect(303);
  return operator.getPage(response.headers.location);
}

describe('import', () => {
  it('previews the reason for a rejected row and stores nothing', async () => {
    const {operator, listEvents} = await startWithOperator();
    const previewPath = await uploadEvents(
      operator,
      'title,start\nJazz,2027-01-28 20:00\nFolk,',
    );
    expect(await operator.getPage(previewPath)).toMatch(
      /Row 3.*Folk.*The start date is missing/,
    );
    expect(await listEvents()).toEqual([]);
  });

  it('offers the rejected rows as CSV', async () => {
    const {operator} = await startWithOperator();
    const previewPath = await uploadEvents(operator, 'title,start\nFolk,');
    expect(
      await operator.getPage(previewPath.replace('?', '/rejections.csv?')),
    ).toContain('Row 2,Folk,The start date is missing.');
  });

  it('applies the chosen columns and date order', async () => {
    const {operator, listEvents} = await startWithOperator();
    await importEvents(
      operator,
      'Night,Act\n03/02/2027 20:00,Jazz',
      `${DEFAULTS}&column.title=1&column.startDate=0&dateOrder=day-first`,
    );
    expect(await listEvents('date=2027-02-03')).toMatchObject([
      {title: 'Jazz'},
    ]);
  });

  it('completes a partial import without duplicates', async () => {
    const {operator} = await startWithOperator();
    const rows = [
      'title,start',
      ...Array.from({length: 450}, (_, index) => `Act ${index},2027-02-01`),
    ];
    await importEvents(operator, rows.slice(0, 201).join('\n'));
    expect(await importEvents(operator, rows.join('\n'))).toContain(
      '250 new, 0 updated, 200 unchanged',
    );
  });

  it("moves an event that has the publisher's id", async () => {
    const {operator, listEvents} = await startWithOperator();
    await importEvents(operator, 'id,title,start\ngig-7,Jazz,2027-01-28 20:00');
    await importEvents(
      operator,
      'id,title,start\ngig-7,Late Jazz,2027-01-28 23:00',
    );
    expect(await listEvents()).toMatchObject([
      {title: 'Late Jazz', startsAt: '2027-01-28T23:00:00.000Z'},
    ]);
  });

  it('keeps both events when two files use the same row number as id', async () => {
    const {operator, listEvents} = await startWithOperator();
    await importEvents(operator, 'id,title,start\n1,Jazz,2027-01-28 20:00');
    await importEvents(operator, 'id,title,start\n1,Folk,2027-01-28 21:00');
    expect(await listEvents()).toMatchObject([
      {title: 'Jazz'},
      {title: 'Folk'},
    ]);
  });

  it('shows the reason for an unreadable file', async () => {
    const {operator} = await startWithOperator();
    await operator.agent
      .get(await uploadEvents(operator, '{"name":'))
      .expect(400, /not valid JSON/);
  });

  it('accepts a file of 50 MB', async () => {
    const {operator} = await startWithOperator();
    const content =
      '{"@type":"Event","name":"Jazz","startDate":"2027-02-01"}'.padEnd(
        MAX_FILE_BYTES,
      );
    expect(
      await operator.getPage(await uploadEvents(operator, content)),
    ).toContain('Import 1 event');
  });

  it('rejects a file one byte above 50 MB', async () => {
    const {operator} = await startWithOperator();
    await operator
      .uploadFile('/admin/import', Buffer.alloc(MAX_FILE_BYTES + 1), {
        city: 'london',
      })
      .expect(400, /limit of 50 MB/);
  });
});

describe('export', () => {
  const CSV = [
    'title,start,end,price,description',
    '=1+1,2027-01-28 20:00,23:00,Free,"- One, ""two""\n- Three"',
    "''@home,2027-10-31T01:30:00Z,,€12.50,&amp;lt;",
    'Café,2027-02-01,,,',
  ].join('\n');

  it('imports again unchanged', async () => {
    const {operator} = await startWithOperator();
    await importEvents(operator, CSV);
    const exportedCsv = await operator.getPage('/admin/events/export.csv');
    expect(await importEvents(operator, exportedCsv, '')).toContain(
      '0 new, 0 updated, 3 unchanged',
    );
  });

  it('keeps a formula as text', async () => {
    const {operator} = await startWithOperator();
    await importEvents(operator, CSV);
    expect(await operator.getPage('/admin/events/export.csv')).toContain(
      `\r\n"'=1+1",other,london,2027-01-28 20:00,2027-01-28 23:00,Hall,,51.5,-0.1,`,
    );
  });
});
