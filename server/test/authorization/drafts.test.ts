import {describe, expect, it} from 'vitest';
import {OPERATIONS} from './operations';
import {createItemisedBill, getPhoto, startScenario} from './scenario';
import {callWithValidInput} from './validInputs';

describe("another member's draft", () => {
  async function startWithDraft() {
    const scenario = await startScenario();
    const {author, host, ids} = scenario;
    const draftIds = await createItemisedBill(author, ids.nightId, {
      state: 'draft',
      payerId: host.id,
    });
    return {...scenario, ids: {...ids, ...draftIds}};
  }

  it.each(['GET /nights/{nightId}', 'GET /me/export'])(
    'is absent from %s',
    async operation => {
      const scenario = await startWithDraft();

      const {text} = await callWithValidInput(
        scenario,
        scenario.host,
        operation,
      );

      expect(text).not.toContain(scenario.ids.billId);
    },
  );

  it.each(
    OPERATIONS.filter(operation => /\{billId\}|\/claims\//.test(operation)),
  )('is not found by %s, even for its payer', async operation => {
    const scenario = await startWithDraft();

    expect(
      (await callWithValidInput(scenario, scenario.host, operation)).status,
    ).toBe(404);
  });

  it('has an unreadable receipt', async () => {
    const scenario = await startWithDraft();
    const {author, host, ids} = scenario;
    await callWithValidInput(scenario, author, 'PUT /bills/{billId}/receipt');
    const {bills} = await author.getJson(`/nights/${ids.nightId}`);

    await getPhoto(host, bills.at(-1).receiptPhotoUrl).expect(404);
  });
});
