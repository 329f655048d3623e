import type {AppContext} from '../../src/context';
import {runTransaction} from '../../src/db/transactions';
import {listActiveNightIds} from '../../src/modules/memberships/queries';
import {seedCrew} from './crew';
import {seedEvents} from './events';
import {hasLiveNight, seedLiveNight, seedOtherNights} from './nights';
import {preparePhotos} from './photos';

/** Adds what is missing, so a restart keeps the developer's own data and still has a live night. */
export async function seedDatabase(context: AppContext): Promise<void> {
  const sendPhoto = await preparePhotos();
  await runTransaction(context, transaction => {
    seedEvents(context.db, transaction.now);
    const crew = seedCrew({...transaction, afterCommit: () => undefined});
    if (listActiveNightIds(context.db, crew.Maya.userId).length === 0) {
      seedOtherNights(crew, sendPhoto);
    }
    if (!hasLiveNight(crew.Maya)) {
      seedLiveNight(crew, sendPhoto);
    }
  });
}
