/** These operations use their message id as the idempotency key. */
const MESSAGE_KEYED_TYPES = ['sendMessage', 'setLate', 'markHome'];

/** Every operation that a client queued, with each answer that the server gave to it. */
export class WriteLog {
  private entriesByKey = new Map();

  addOperation(userId, operation) {
    const key = getIdempotencyKey(operation);
    if (!this.entriesByKey.has(key)) {
      this.entriesByKey.set(key, {
        userId,
        operation,
        responses: [],
        refusalCodes: [],
        isDiscarded: false,
      });
    }
  }

  markDiscarded(operation) {
    this.entriesByKey.get(getIdempotencyKey(operation)).isDiscarded = true;
  }

  /** Records how `request` settles. A read has no `idempotencyKey`. */
  async recordAnswer(idempotencyKey, request) {
    const entry = this.entriesByKey.get(idempotencyKey);
    try {
      const response = await request;
      entry?.responses.push(response);
      return response;
    } catch (error) {
      if (error.code !== 'network_error') {
        entry?.refusalCodes.push(error.code);
      }
      throw error;
    }
  }

  /** In the order of queueing. */
  listEntries() {
    return [...this.entriesByKey.values()].map(entry => ({
      ...entry,
      revision: entry.responses[0]?.revision,
    }));
  }

  countOperations() {
    return this.entriesByKey.size;
  }
}

function getIdempotencyKey({id, type, payload}) {
  return MESSAGE_KEYED_TYPES.includes(type) ? payload.messageId : id;
}
