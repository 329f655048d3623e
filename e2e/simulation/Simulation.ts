import {HOUR_MS} from '@nightjar/domain';
import {randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';
import {findMember} from '../../src/utils/nights';
import {FaultyNetwork} from './FaultyNetwork';
import {operationGenerators} from './operationGenerators';
import {Random} from './Random';
import {SimulatedClient} from './SimulatedClient';
import {WriteLog} from './WriteLog';

const NAMES = ['Ada', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay', 'Gus', 'Hana'];
const STEP_INTERVAL_MS = 10;
const FAULT_PERCENTAGE = 25;
const INVITE_PERCENTAGE = 15;
const ACTIVE_NIGHT_COUNT = 2;
const INVITE_REFUSAL_CODES = [
  'not_a_member',
  'invite_expired',
  'invalid_night_state',
];

const faults = {
  goOffline: {
    weight: 2,
    inject: client => client.deviceStatus.isOnline.setValue(false),
  },
  partitionNetwork: {
    weight: 1,
    inject: client => (client.network.isPartitioned = true),
  },
  restoreNetwork: {weight: 10, inject: client => client.restoreNetwork()},
  restartApp: {weight: 2, inject: client => client.launchApp()},
  replayWrite: {weight: 4, inject: client => client.network.replayWrite()},
};

export class Simulation {
  clients = [];
  nightIds = [];
  writeLog = new WriteLog();
  eventCounts = {};
  private random;

  constructor(
    private server,
    private seed,
  ) {
    this.random = new Random(seed);
  }

  async startClients() {
    for (const name of NAMES) {
      const client = new SimulatedClient(
        this.server.url,
        new FaultyNetwork(
          new Random(`${this.seed}:${name}`),
          this.writeLog,
          this.countEvent,
        ),
        name,
        await this.server.signUp(name),
      );
      await client.launchApp();
      this.clients.push(client);
    }
  }

  stopClients() {
    this.clients.forEach(client => client.session.close());
  }

  createNight() {
    const client = this.random.drawElement(this.clients);
    const nightId = randomUUID();
    const startsAt = new Date(Date.now() + HOUR_MS).toISOString();
    this.nightIds.push(nightId);
    this.enqueueOperation(client, 'createNight', {
      nightId,
      host: client.person,
      fields: {title: 'Payday', window: 'custom', city: 'london', startsAt},
    });
  }

  /** Acts and injects faults until `clients` have queued `operationCount` more operations. */
  async runOperations(operationCount, clients = this.clients) {
    const targetCount = this.writeLog.countOperations() + operationCount;
    const maxStepCount = 100 * operationCount;
    clients.forEach(client => (client.network.isLossy = true));
    for (let stepIndex = 0; stepIndex < maxStepCount; stepIndex++) {
      // The previous operation reaches storage here, before a step can kill its app.
      await delay(STEP_INTERVAL_MS);
      await this.runStep(this.random.drawElement(clients));
      if (this.writeLog.countOperations() === targetCount) {
        return;
      }
    }
    throw new Error(
      `${maxStepCount} steps queued fewer than ${operationCount} operations`,
    );
  }

  /** The idle half returns with nothing to send, so only its catch-up can repair its caches. */
  async runOperationsWithHalfOffline(operationCount) {
    const middleIndex = this.clients.length / 2;
    this.clients.slice(middleIndex).forEach(faults.goOffline.inject);
    await this.runOperations(
      operationCount,
      this.clients.slice(0, middleIndex),
    );
  }

  async restartServer(signal) {
    this.countEvent(signal);
    await this.server.restart(signal);
  }

  /** Clients that stayed connected are left alone, so they converge through events only. */
  stopFaults() {
    for (const client of this.clients) {
      client.network.isLossy = false;
      client.restoreNetwork();
    }
  }

  discardFailedOperations() {
    this.clients
      .flatMap(client => client.discardFailedOperations())
      .forEach(operation => this.writeLog.markDiscarded(operation));
  }

  private countEvent = name => {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  };

  private async runStep(client) {
    const {random} = this;
    if (random.drawBoolean(FAULT_PERCENTAGE)) {
      const name = random.drawWeightedKey(faults);
      this.countEvent(name);
      await faults[name].inject(client);
      return;
    }
    const night = random.drawElement(
      listOwnNights(client).slice(-ACTIVE_NIGHT_COUNT),
    );
    if (night === undefined || random.drawBoolean(INVITE_PERCENTAGE)) {
      await this.joinNight(client);
      return;
    }
    client.loadOlderPage(night.id);
    const type = random.drawWeightedKey(operationGenerators);
    const {listTargets, buildPayload} = operationGenerators[type];
    const context = {client, night, random, userId: client.userId};
    const target = random.drawElement(listTargets(context));
    if (target !== undefined) {
      this.enqueueOperation(client, type, {
        nightId: night.id,
        ...buildPayload(target, context),
      });
    }
  }

  /** Sharing and redeeming a link are not operations, so they bypass the faults. */
  private async joinNight(client) {
    const inviter = this.random.drawElement(
      this.clients.filter(other => listOwnNights(other).length > 0),
    );
    if (inviter === undefined) {
      this.createNight();
      return;
    }
    const night = listOwnNights(inviter).at(-1);
    if (findMember(night, client.userId)) {
      return;
    }
    try {
      const {linkCode} = await inviter.directApi.request(
        'POST /nights/{nightId}/invite-link',
        {path: {nightId: night.id}},
      );
      const invite = await client.directApi.request('POST /invites/redeem', {
        body: {linkCode},
      });
      if (invite.status === 'pending') {
        this.enqueueOperation(client, 'acceptInvite', {
          nightId: night.id,
          invite,
          invitee: client.person,
        });
      }
    } catch (error) {
      if (![...INVITE_REFUSAL_CODES, 'network_error'].includes(error.code)) {
        throw error;
      }
    }
  }

  private enqueueOperation(client, type, payload) {
    const id = client.session.outbox.enqueue(type, payload);
    this.writeLog.addOperation(
      client.userId,
      client.listOperations().find(operation => operation.id === id),
    );
  }
}

function listOwnNights(client) {
  return client.listNights().filter(night => findMember(night, client.userId));
}
