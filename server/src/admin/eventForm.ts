import {LIMITS} from '@nightjar/domain';
import type {Request} from 'express';
import {z} from 'zod';
import type {AppContext, TransactionContext} from '../context';
import {runTransaction} from '../db/transactions';
import {ApiError} from '../errors';
import {saveEvent} from '../modules/events/editing';
import {
  EVENT_FIELD_NAMES,
  parseEventFields,
  type EventFieldName,
  type EventValues,
} from '../modules/events/eventFields';
import {FieldError} from '../modules/events/fieldError';
import {findDuplicateEvent} from '../modules/events/queries';
import {listRepetitions} from '../modules/events/repetitions';
import {findPhoto, insertPhoto, storePhoto} from '../modules/photos/storage';
import {checkboxGroupSchema, type FormErrors} from './forms';
import {isFileError, readUpload} from './uploads';

const fieldShape = Object.fromEntries(
  EVENT_FIELD_NAMES.map(name => [name, z.string().optional()]),
) as Record<EventFieldName, z.ZodOptional<z.ZodString>>;

export const eventFormSchema = z.object({
  ...fieldShape,
  /** The stored image to keep, unless a file replaces it. */
  photoId: z.string().default(''),
  weekdays: checkboxGroupSchema,
  repeatUntil: z.string().default(''),
});

type EventForm = z.infer<typeof eventFormSchema>;
type SubmitResult =
  {errors: FormErrors} | {values: EventValues; savedCount: number};

export async function submitEventForm(
  context: AppContext,
  request: Request,
  id: string,
  form: EventForm,
): Promise<SubmitResult> {
  const {values, errors} = parseEventFields(form);
  if (values === undefined) {
    return {
      errors: Object.fromEntries(
        Object.entries(errors).map(([name, error]) => [name, error.message]),
      ),
    };
  }
  const duplicate = findDuplicateEvent(context.db, values);
  if (duplicate !== undefined && duplicate.id !== id) {
    return {
      errors: {
        startDate:
          'An event with this title, venue and start is already listed.',
      },
    };
  }
  try {
    const repetitions = listRepetitions(
      values,
      form.weekdays.map(Number),
      form.repeatUntil,
    );
    const savedCount = await runWithPhoto(
      context,
      readUpload(request)?.buffer,
      {id, photoId: form.photoId},
      (transaction, photoId) =>
        saveEvent(transaction, {id, values, photoId, repetitions}),
    );
    return {values, savedCount};
  } catch (error) {
    return {errors: convertToFormErrors(error)};
  }
}

/** Runs `write` in a transaction with the id of the uploaded image, or else of the kept one. */
function runWithPhoto<Result>(
  context: AppContext,
  uploadedBytes: Buffer | undefined,
  event: {id: string; photoId: string},
  write: (transaction: TransactionContext, photoId: string | null) => Result,
): Promise<Result> {
  if (uploadedBytes === undefined) {
    return runTransaction(context, transaction => {
      const isEventPhoto =
        findPhoto(context.db, event.photoId)?.purpose === 'event';
      return write(transaction, isEventPhoto ? event.photoId : null);
    });
  }
  return storePhoto(context, uploadedBytes, photo =>
    runTransaction(context, transaction => {
      insertPhoto(context.db, {
        id: photo.id,
        purpose: 'event',
        subjectId: event.id,
        uploaderId: null,
      });
      return write(transaction, photo.id);
    }),
  );
}

function convertToFormErrors(error: unknown): FormErrors {
  if (error instanceof FieldError) {
    return {repeatUntil: error.message};
  }
  if (error instanceof ApiError && error.field === 'photo') {
    return {
      file: `Choose a JPEG, PNG or WebP image of up to ${LIMITS.photoPixels / 1e6} megapixels.`,
    };
  }
  if (isFileError(error)) {
    return {file: error.message};
  }
  throw error;
}
