import {
  getCachedChat,
  getChatQuery,
  loadOlderMessages,
} from '../../src/services/api/messages';
import {getCachedNights} from '../../src/services/api/nights';
import {createBackend} from '../../src/services/backend';
import {openSession} from '../../src/services/session';
import {applyMessageOperations} from '../../src/services/sync/applyMessageOperations';
import {applyOperations} from '../../src/services/sync/applyOperations';
import {listWithDependants} from '../../src/services/sync/operationGraph';
import {refreshToRevision} from '../../src/services/sync/refreshToRevision';
import {FakeDeviceStatus} from '../../test/FakeDeviceStatus';
import {MemoryPhotoStore} from '../../test/MemoryPhotoStore';
import {MemoryStorage} from '../../test/MemoryStorage';

/** One phone: the app's session without its screens, so no mounted query hides a missed catch-up. */
export class SimulatedClient {
  session;
  person;
  /** Bypasses `network` and the cache. */
  directApi;
  deviceStatus = new FakeDeviceStatus();
  photoStore = new MemoryPhotoStore();
  /** Nights in which the user has tapped "Made it home". */
  homeNightIds = new Set();
  private storage = new MemoryStorage();
  private credentials;

  constructor(
    private url,
    public network,
    displayName,
    {token, photoToken, user},
  ) {
    this.credentials = {token, photoToken, userId: user.id};
    this.person = {userId: user.id, displayName, photoUrl: null};
    this.directApi = createBackend(url).createApiClient(token);
  }

  get userId() {
    return this.person.userId;
  }

  /** Replaces a running session as a process kill does: what that one writes later is lost. */
  async launchApp() {
    this.storage = Object.assign(new MemoryStorage(), {
      values: new Map(this.storage.values),
    });
    this.photoStore = new MemoryPhotoStore(this.photoStore.files);
    this.session?.close();
    this.session = await openSession(
      {
        backend: this.network.createBackend(this.url),
        clock: Date,
        deviceStatus: this.deviceStatus,
        photoStore: this.photoStore,
        storage: this.storage,
      },
      this.credentials,
      () => {
        throw new Error(`session of ${this.person.displayName} was revoked`);
      },
    );
  }

  /** A partition ends as on a phone, where the dead socket is replaced. */
  restoreNetwork() {
    if (this.network.isPartitioned) {
      this.deviceStatus.isOnline.setValue(false);
      this.network.isPartitioned = false;
    }
    this.deviceStatus.isOnline.setValue(true);
  }

  listOperations(nightId?) {
    return this.session.outbox.operations
      .getValue()
      .filter(operation => !nightId || operation.nightId === nightId);
  }

  /** The nights as screens show them, oldest first. */
  listNights() {
    const snapshots = getCachedNights(this.session.queryClient);
    const nightIds = new Set([
      ...snapshots.keys(),
      ...this.listOperations().flatMap(operation => operation.nightId ?? []),
    ]);
    return [...nightIds]
      .flatMap(
        id =>
          applyOperations(
            snapshots.get(id),
            this.listOperations(id),
            this.userId,
          ) ?? [],
      )
      .sort((left, right) => left.startsAt.localeCompare(right.startsAt));
  }

  listMessages(nightId) {
    return applyMessageOperations(
      getCachedChat(this.session, nightId) ?? {messages: [], revision: 0},
      this.listOperations(nightId),
      this.userId,
    );
  }

  /** A failure leaves the page unloaded, as in the chat screen. */
  loadOlderPage(nightId) {
    const {session} = this;
    const cursor = getCachedChat(session, nightId)?.olderCursor;
    if (cursor) {
      loadOlderMessages(session, nightId, cursor).then(
        revision =>
          refreshToRevision(session, getChatQuery(session, nightId), revision),
        () => {},
      );
    }
  }

  /** Returns the discarded operations, dependants included. */
  discardFailedOperations() {
    const operations = this.listOperations();
    const failedOperations = operations.filter(
      operation =>
        operation.state.status === 'failed' &&
        operation.state.code !== 'device_error',
    );
    failedOperations.forEach(({id}) => this.session.outbox.discard(id));
    return listWithDependants(operations, failedOperations);
  }
}
