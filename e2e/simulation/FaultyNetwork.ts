import {setTimeout as delay} from 'node:timers/promises';
import {ApiError} from '../../src/services/api/ApiError';
import {createBackend} from '../../src/services/backend';

const LOST_REQUEST_PERCENTAGE = 1;
const LOST_RESPONSE_PERCENTAGE = 3;
const SLOW_RESPONSE_PERCENTAGE = 20;
const MAX_LATENCY_MS = 150;

/** Wraps one device's real HTTP client and socket, and loses, delays and replays their traffic. */
export class FaultyNetwork {
  isLossy = false;
  /** Nothing passes, while the device still believes that it is connected. */
  isPartitioned = false;
  private acknowledgedWrites = [];

  constructor(
    private random,
    private writeLog,
    private countEvent,
  ) {}

  createBackend(url) {
    const backend = createBackend(url);
    this.acknowledgedWrites = [];
    return {
      url,
      createApiClient: (...options) =>
        this.wrapApiClient(backend.createApiClient(...options)),
      createConnection: options =>
        this.wrapConnection(backend.createConnection(options)),
    };
  }

  /** Delivers an earlier write again, after whatever followed it. `writeLog` records the answer. */
  replayWrite() {
    this.random
      .drawElement(this.acknowledgedWrites)?.()
      .catch(() => {});
  }

  private wrapApiClient(api) {
    return {
      request: (endpoint, input, idempotencyKey) =>
        this.transmit(idempotencyKey, () =>
          api.request(endpoint, input, idempotencyKey),
        ),
      upload: (endpoint, input, upload) =>
        this.transmit(upload.idempotencyKey, () =>
          api.upload(endpoint, input, upload),
        ),
    };
  }

  private wrapConnection(connection) {
    return {
      ...connection,
      emit: (name, payload) =>
        this.transmit(payload.id, () => connection.emit(name, payload)),
      on: (name, listener) =>
        connection.on(name, event => this.isPartitioned || listener(event)),
    };
  }

  private async transmit(idempotencyKey, sendRequest) {
    const isWrite = idempotencyKey !== undefined;
    const sendAndRecord = () =>
      this.writeLog.recordAnswer(idempotencyKey, sendRequest());

    this.injectLoss('lostRequest', LOST_REQUEST_PERCENTAGE);
    const response = await sendAndRecord();
    if (isWrite) {
      this.acknowledgedWrites.push(sendAndRecord);
    }
    if (this.random.drawBoolean(SLOW_RESPONSE_PERCENTAGE)) {
      await delay(this.random.drawInteger(MAX_LATENCY_MS));
    }
    this.injectLoss(
      isWrite ? 'lostAcknowledgement' : 'lostResponse',
      LOST_RESPONSE_PERCENTAGE,
    );
    return response;
  }

  private injectLoss(name, percentage) {
    if (
      this.isPartitioned ||
      (this.isLossy && this.random.drawBoolean(percentage))
    ) {
      this.countEvent(name);
      throw new ApiError('network_error', null, name);
    }
  }
}
