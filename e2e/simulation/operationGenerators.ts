import {countPairPayments, isParty} from '@nightjar/domain';
import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import {buildPlace, buildStop} from '../../src/utils/stops';

const ONE_PIXEL_GIF = new Blob([
  Buffer.from('R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAkQBADs=', 'base64'),
]);

/** Each lists what the user can act on in `night`, as their own device shows it. */
const targets = {
  night: ({night}) => [night],
  hostedNight: ({night, userId}) => (night.hostId === userId ? [night] : []),
  nightBeforeHome: ({night, client}) =>
    client.homeNightIds.has(night.id) ? [] : [night],
  removableMember: ({night, userId}) =>
    night.members.filter(member =>
      [member.userId, night.hostId].includes(userId),
    ),
  message: ({night, client}) =>
    client
      .listMessages(night.id)
      .filter(
        ({kind, isDeleted}) => ['text', 'photo'].includes(kind) && !isDeleted,
      ),
  ownMessage: context =>
    targets
      .message(context)
      .filter(({senderId}) => senderId === context.userId),
  stop: ({night}) => night.stops,
  ownStop: ({night, userId}) => filterByAuthor(night.stops, userId),
  ownRound: ({night, userId}) => filterByAuthor(night.rounds, userId),
  ownBill: ({night, userId}) => filterByAuthor(night.bills, userId),
  item: ({night}) => listItems(night.bills),
  ownItem: context => listItems(targets.ownBill(context)),
  splittableItem: context =>
    targets.ownItem(context).filter(({qty}) => qty === 2),
  transfer: ({night, userId}) =>
    night.transfers.filter(transfer => isParty(transfer, userId)),
  payment: ({night, userId}) =>
    night.payments.filter(payment => isParty(payment, userId)),
};

function filterByAuthor(records, userId) {
  return records.filter(record => record.authorId === userId);
}

function listItems(bills) {
  return bills.flatMap(bill =>
    bill.items.map(item => ({...item, billId: bill.id})),
  );
}

function listParticipantIds({members, guests}) {
  return [...members.map(({userId}) => userId), ...guests.map(({id}) => id)];
}

function buildBill({night, userId, random}) {
  const items = [1, 2, 3].map(qty => ({
    id: randomUUID(),
    name: 'Lager',
    price: 100 + random.drawInteger(2000),
    qty,
  }));
  const subtotal = items.reduce((sum, item) => sum + item.price * item.qty, 0);
  const [discount, tax, tip] = [500, 300, 700].map(limit =>
    random.drawInteger(limit),
  );
  return {
    id: randomUUID(),
    title: 'Dinner',
    payerId: userId,
    currency: random.drawElement(['GBP', 'HUF']),
    mode: random.drawElement(['equal', 'itemised', 'itemised']),
    state: 'open',
    total: subtotal - discount + tax + tip,
    discount,
    tax,
    tip,
    items,
    participantIds: listParticipantIds(night),
  };
}

function buildRound({userId, random}) {
  return {
    id: randomUUID(),
    buyerId: userId,
    amount: random.drawInteger(5000),
    currency: 'GBP',
    drinks: 4,
    isOnBill: false,
    boughtAt: new Date().toISOString(),
  };
}

/** `buildPayload` takes one of the targets, and returns the payload without its `nightId`. */
function defineGenerator(weight, listTargets, buildPayload = () => ({})) {
  return {weight, listTargets, buildPayload};
}

/** By operation type. */
export const operationGenerators = {
  editNight: defineGenerator(3, targets.hostedNight, () => ({
    changes: {title: randomUUID()},
  })),
  startNight: defineGenerator(2, targets.hostedNight),
  endNight: defineGenerator(1, targets.hostedNight),
  cancelNight: defineGenerator(1, targets.hostedNight),
  removeMember: defineGenerator(1, targets.removableMember, ({userId}) => ({
    userId,
  })),
  setRsvp: defineGenerator(6, targets.night, (_night, {random}) => ({
    rsvp: random.drawElement(['going', 'maybe']),
  })),
  sendMessage: defineGenerator(30, targets.night, () => ({
    messageId: randomUUID(),
    body: randomUUID(),
  })),
  sendPhoto: defineGenerator(3, targets.night, (_night, {client}) => ({
    messageId: randomUUID(),
    photo: client.photoStore.addPhoto(ONE_PIXEL_GIF),
  })),
  deleteMessage: defineGenerator(4, targets.ownMessage, ({id}) => ({
    messageId: id,
  })),
  setReaction: defineGenerator(12, targets.message, ({id}, {random}) => ({
    messageId: id,
    emoji: random.drawElement(['👍', '🎉']),
    isActive: random.drawBoolean(75),
  })),
  markAsRead: defineGenerator(
    6,
    context => targets.message(context).slice(-1),
    ({sequence}) => ({sequence}),
  ),
  setLate: defineGenerator(2, targets.night, () => ({
    messageId: randomUUID(),
    minutes: 15,
  })),
  markHome: defineGenerator(2, targets.nightBeforeHome, ({id}, {client}) => {
    client.homeNightIds.add(id);
    return {messageId: randomUUID()};
  }),
  createStop: defineGenerator(3, targets.night, ({stops}) => ({
    stop: buildStop(buildPlace('The Anchor'), new Date().toISOString(), stops),
  })),
  editStop: defineGenerator(3, targets.ownStop, ({id}, {random}) => ({
    stopId: id,
    changes: {drinks: random.drawInteger(9), order: random.drawInteger(5)},
  })),
  deleteStop: defineGenerator(1, targets.ownStop, ({id}) => ({stopId: id})),
  setOwnDrinks: defineGenerator(2, targets.stop, ({id}, {random}) => ({
    stopId: id,
    drinks: random.drawInteger(9),
  })),
  createRound: defineGenerator(4, targets.stop, ({id}, context) => ({
    stopId: id,
    round: buildRound(context),
  })),
  editRound: defineGenerator(2, targets.ownRound, ({id, amount}) => ({
    roundId: id,
    changes: {amount: amount + 1},
  })),
  deleteRound: defineGenerator(1, targets.ownRound, ({id}) => ({roundId: id})),
  addGuest: defineGenerator(1, targets.night, () => ({
    guest: {id: randomUUID(), displayName: 'Guest'},
  })),
  createBill: defineGenerator(3, targets.night, (_night, context) => ({
    bill: buildBill(context),
  })),
  editBill: defineGenerator(2, targets.ownBill, ({id}) => ({
    billId: id,
    changes: {title: randomUUID()},
  })),
  deleteBill: defineGenerator(1, targets.ownBill, ({id}) => ({billId: id})),
  setTreat: defineGenerator(1, targets.ownBill, ({id, mode}) => ({
    billId: id,
    isTreating: mode !== 'treat',
  })),
  setClaim: defineGenerator(10, targets.item, (item, {userId, random}) => ({
    billId: item.billId,
    itemId: item.id,
    userId,
    isClaimed: random.drawBoolean(75),
  })),
  splitItem: defineGenerator(1, targets.splittableItem, ({id, billId}) => ({
    billId,
    itemId: id,
    newItemIds: [randomUUID()],
  })),
  splitUnclaimed: defineGenerator(1, targets.ownItem, (item, {night}) => ({
    billId: item.billId,
    itemIds: [item.id],
    participantIds: listParticipantIds(night),
  })),
  recordPayment: defineGenerator(5, targets.transfer, (transfer, {night}) => ({
    payment: {
      ...transfer,
      id: randomUUID(),
      seenPaymentCount: countPairPayments(night.payments, transfer),
    },
  })),
  undoPayment: defineGenerator(2, targets.payment, ({id}) => ({paymentId: id})),
};
