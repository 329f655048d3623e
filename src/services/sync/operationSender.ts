import type {QuerySource} from '../api/queries';
import type {PhotoStore} from '../device/photos';
import type {Store} from '../storage/Store';
import {getOperationMetadata} from './applyOperations';
import type {Connection} from './connection';
import {
  operationDefinitions,
  type Operation,
  type OperationType,
} from './operations';
import type {SendContext} from './operations/types';

/** From 0 to 1, by file name. */
export type UploadProgress = Record<string, number>;

interface SenderDependencies extends QuerySource {
  userId: string;
  connection: Connection;
  photoStore: PhotoStore;
  uploadProgress: Store<UploadProgress>;
}

export function createOperationSender(
  dependencies: SenderDependencies,
): (operation: Operation) => Promise<{revision: number} | void> {
  return <Type extends OperationType>(operation: Operation<Type>) =>
    operationDefinitions[operation.type].send(
      buildSendContext(dependencies, operation),
      operation.payload,
    );
}

export function removeQueuedPhoto(
  photoStore: PhotoStore,
  {payload}: Operation,
): void {
  if ('photo' in payload && payload.photo !== null) {
    photoStore
      .remove(payload.photo.fileName)
      .catch(error => console.warn('removing a queued photo failed', error));
  }
}

function buildSendContext(
  {
    userId,
    api,
    connection,
    queryClient,
    photoStore,
    uploadProgress,
  }: SenderDependencies,
  operation: Operation,
): SendContext {
  return {
    ...getOperationMetadata(operation, userId),
    connection,
    queryClient,
    api: {
      ...api,
      request: (endpoint, input) =>
        api.request(
          endpoint,
          input,
          endpoint.startsWith('GET') ? undefined : operation.id,
        ),
    },
    async uploadPhoto(endpoint, input, {fileName}) {
      const form = new FormData();
      // React Native's FormData also takes a file's address in place of a Blob.
      form.append('photo', (await photoStore.getFormPart(fileName)) as Blob);
      return api.upload(endpoint, input, {
        form,
        idempotencyKey: operation.id,
        onProgress: progress =>
          uploadProgress.setValue({
            ...uploadProgress.getValue(),
            [fileName]: progress,
          }),
      });
    },
  };
}
