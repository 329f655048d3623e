import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {
  buildLiveNight,
  buildMessage,
  buildMessagePage,
  NIGHT_ID,
} from '../../../test/fixtures';
import {
  advanceTime,
  enterText,
  getControl,
  renderNight,
  tapControl,
} from '../../../test/renderApp';
import {ApiError} from '../../services/api/ApiError';

const NOTIFICATION = {
  collapseKey: 'chat',
  createdAt: '2027-01-28T18:00:00.000Z',
  payload: {
    night: {id: NIGHT_ID, title: 'Payday', city: 'london'},
    actor: {userId: 'ben', displayName: 'Ben'},
    detail: {kind: 'message', messageId: 'id', excerpt: 'Hi'},
  },
};

async function openChat() {
  const services = createFakeServices({
    night: buildLiveNight({unreadCount: 1}),
  });
  services.api.setResponse(
    'GET /nights/{nightId}/messages',
    buildMessagePage([buildMessage(4)]),
  );
  await renderNight(services);
  await tapControl('Chat, 1 new');
  return services;
}

async function sendMessage(text) {
  await enterText('Message', text);
  await tapControl('Send');
}

it('renders a message before its acknowledgement', async () => {
  await openChat();

  await sendMessage('On my way');

  expect(screen.getByText('On my way')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

it('sends one message on a double tap', async () => {
  await openChat();
  await enterText('Message', 'Once');

  const button = getControl('Send');
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(screen.getAllByText('Once')).toHaveLength(1);
});

it('keeps the text of a refused message', async () => {
  const {connection} = await openChat();
  await sendMessage('On my way');

  connection.emissions[0].reject(new ApiError('invalid_request', 400));
  await advanceTime();

  expect(screen.getByText('On my way')).toBeOnTheScreen();
  expect(
    screen.getByText('Not sent. Tap the message to retry'),
  ).toBeOnTheScreen();
});

it('never sends a message that is deleted while queued offline', async () => {
  const {connection, deviceStatus} = await openChat();
  act(() => deviceStatus.isOnline.setValue(false));
  await sendMessage('Oops');

  await tapControl('Oops');
  await tapControl('Delete for everyone');
  act(() => deviceStatus.isOnline.setValue(true));
  await advanceTime();

  expect(connection.emissions).toEqual([]);
});

it('names the limit for a message of 4,001 characters', async () => {
  await openChat();

  await enterText('Message', 'x'.repeat(4001));

  expect(screen.getByText('Use at most 4000 characters.')).toBeOnTheScreen();
});

it('keeps a draft when the chat is left', async () => {
  await openChat();
  await enterText('Message', 'Half a thou');

  await tapControl('Back');
  await tapControl('Chat');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thou');
});

it('marks the latest message as read', async () => {
  const {api} = await openChat();

  expect(api.getCalls('PUT /nights/{nightId}/read-marker')[0].body).toEqual({
    sequence: 4,
  });
});

it('hides a person’s messages as soon as they are blocked', async () => {
  await openChat();

  await tapControl('Message 4');
  await tapControl(/Block Ben/);

  expect(screen.queryByText('Message 4')).toBeNull();
});

it('reports a message with its reason', async () => {
  const {api} = await openChat();

  await tapControl('Message 4');
  await tapControl('Report this message');
  await tapControl('Spam or a scam', 'radio');

  expect(api.getCalls('POST /reports')[0].body).toEqual({
    userId: 'ben',
    messageId: 'message-4',
    reason: 'spam',
  });
});

it('stays silent about a message while its chat is open', async () => {
  const {connection, notifier} = await openChat();

  act(() => connection.receiveEvent('notification:new', NOTIFICATION));

  expect(notifier.show).not.toHaveBeenCalled();
});

it('notifies about a message on another screen', async () => {
  const {connection, notifier} = await openChat();
  await tapControl('Back');

  act(() => connection.receiveEvent('notification:new', NOTIFICATION));

  expect(notifier.show).toHaveBeenCalledWith({
    id: 'chat',
    title: 'Payday',
    body: 'Ben: Hi',
    url: `nightjar://night/${NIGHT_ID}?screen=Chat`,
  });
});
