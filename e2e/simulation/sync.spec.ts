import {test as baseTest} from '@playwright/test';
import {onlineManager} from '@tanstack/react-query';
import {ServerProcess} from '../../server/test/durability/ServerProcess';
import {checkInvariants} from './invariants';
import {Simulation} from './Simulation';

const SEED = process.env.SIMULATION_SEED ?? '1';
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATIONS ?? 500);
const OPERATIONS_PER_BURST = 115;
const OPERATIONS_WITH_HALF_OFFLINE = 20;
const OPERATIONS_PER_ROUND =
  2 * OPERATIONS_PER_BURST + OPERATIONS_WITH_HALF_OFFLINE;
const ROUND_COUNT = Math.ceil(OPERATION_COUNT / OPERATIONS_PER_ROUND);
const ROUND_TIMEOUT_MS = 180_000;

const test = baseTest.extend({
  simulation: async ({}, provide) => {
    // onlineManager is process-global, so one offline client would pause the queries of all.
    const unsubscribe = onlineManager.subscribe(() =>
      onlineManager.setOnline(true),
    );
    const server = new ServerProcess();
    await server.start();
    const simulation = new Simulation(server, SEED);
    await provide(simulation);
    simulation.stopClients();
    await server.dispose();
    unsubscribe();
  },
});

test(`eight clients converge through ${OPERATION_COUNT} operations with seed ${SEED}`, async ({
  simulation,
}) => {
  test.setTimeout(ROUND_COUNT * ROUND_TIMEOUT_MS);
  await simulation.startClients();

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    simulation.createNight();
    await simulation.runOperations(OPERATIONS_PER_BURST);
    if (roundIndex % 2 === 0) {
      await simulation.restartServer(
        roundIndex % 4 === 0 ? 'SIGKILL' : 'SIGTERM',
      );
    }
    await simulation.runOperations(OPERATIONS_PER_BURST);
    await checkInvariants(simulation);

    await simulation.runOperationsWithHalfOffline(OPERATIONS_WITH_HALF_OFFLINE);
    await checkInvariants(simulation);
  }

  const acknowledgedTypes = simulation.writeLog
    .listEntries()
    .filter(entry => entry.responses.length > 0)
    .map(entry => entry.operation.type);
  console.log({
    acknowledgedCount: acknowledgedTypes.length,
    typeCount: new Set(acknowledgedTypes).size,
    ...simulation.eventCounts,
  });
});
