import {expect, it} from 'vitest';
import {routes} from '../../src/modules';
import {clientEvents} from '../../src/realtime/clientEvents';
import {EXPECTED_STATUSES, ROLES} from './expectations';
import {OPERATIONS, callOperation} from './operations';
import {readStoredData, startScenario} from './scenario';
import {appleClient, buildValidInput} from './validInputs';

it('lists every route and socket event of the server in openapi.json', () => {
  const servedOperations = [
    ...routes.map(({method, path}) => `${method.toUpperCase()} ${path}`),
    ...clientEvents.map(({name}) => `EMIT ${name}`),
  ];

  expect(OPERATIONS.toSorted()).toEqual(servedOperations.toSorted());
});

it('has an expectation for every operation in openapi.json', () => {
  expect(Object.keys(EXPECTED_STATUSES).toSorted()).toEqual(
    OPERATIONS.toSorted(),
  );
});

it.each(OPERATIONS)(
  '%s admits the expected roles and stores nothing for the others',
  async operation => {
    const scenario = await startScenario({appleClient});
    const statuses = [];

    for (const role of ROLES) {
      const input = await buildValidInput(operation, scenario, scenario[role]);
      const initialData = await readStoredData(scenario.server);
      const {status} = await callOperation(scenario[role], operation, input);
      statuses.push(status);
      if (status !== 200) {
        expect(await readStoredData(scenario.server), role).toEqual(
          initialData,
        );
      }
    }

    expect(statuses, ROLES.join(', ')).toEqual(EXPECTED_STATUSES[operation]);
  },
);
