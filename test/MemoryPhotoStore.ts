import {randomUUID} from 'node:crypto';

/** The part of `PhotoStore` that the outbox uses. */
export class MemoryPhotoStore {
  files;

  constructor(files = []) {
    this.files = new Map(files);
  }

  /** Returns the `photo` of an operation's payload. */
  addPhoto(blob) {
    const fileName = `${randomUUID()}.jpg`;
    this.files.set(fileName, blob);
    return {fileName, aspectRatio: 1};
  }

  async getFormPart(fileName) {
    if (!this.files.has(fileName)) {
      throw new Error(`fileName (${fileName}) does not exist`);
    }
    return this.files.get(fileName);
  }

  async remove(fileName) {
    this.files.delete(fileName);
  }
}
