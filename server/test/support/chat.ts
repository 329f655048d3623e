import {randomUUID} from 'node:crypto';
import sharp from 'sharp';

export async function emitEvent(member, name, payload) {
  member.socket ??= await member.connectSocket();
  return member.socket.emitWithAck(name, {id: randomUUID(), ...payload});
}

export function sendMessage(member, nightId, body = 'Hello') {
  return emitEvent(member, 'message:send', {nightId, body});
}

/** Events are ordered, so everything emitted to `socket` earlier has arrived once this resolves. */
export function flushEvents(socket) {
  return socket.emitWithAck('message:send', {});
}

/** Leaves out the notices about members joining. */
export async function listChatMessages(member, nightId, query = '') {
  const {messages} = await member.getJson(
    `/nights/${nightId}/messages${query}`,
  );
  return messages.filter(message => message.kind !== 'system');
}

export function buildImage(width = 40, height = 20) {
  return sharp({
    create: {width, height, channels: 3, background: 'teal'},
  }).jpeg();
}

export async function sendPhoto(member, nightId, bytes?) {
  return member
    .put(`/nights/${nightId}/photos/${randomUUID()}`)
    .attach('photo', bytes ?? (await buildImage().toBuffer()), 'photo.jpg');
}
