import {act, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {createFakeServices} from '../../test/createFakeServices';
import {
  buildBill,
  buildLiveNight,
  buildMessage,
  buildMessagePage,
  NIGHT_ID,
} from '../../test/fixtures';
import {advanceTime, renderNight, tapControl} from '../../test/renderApp';
import * as messageBubbleModule from './Chat/MessageBubble';
import * as checkboxModule from './shared/Checkbox';

/** Profiles a component that renders whenever its row does, and returns the ids that React reports. */
function profileRows(module, componentName, getRowId) {
  const Component = module[componentName];
  const renderedIds = new Set();
  jest.spyOn(module, componentName).mockImplementation(props => (
    <Profiler id={getRowId(props)} onRender={id => renderedIds.add(id)}>
      <Component {...props} />
    </Profiler>
  ));
  return renderedIds;
}

afterEach(() => jest.restoreAllMocks());

it('renders only a new message and the one before it in a chat of 5,000', async () => {
  const renderedIds = profileRows(
    messageBubbleModule,
    'MessageBubble',
    ({message}) => message.id,
  );
  const messages = Array.from({length: 5000}, (_, index) =>
    buildMessage(index + 1),
  );
  const services = createFakeServices({
    night: buildLiveNight({revision: 5000}),
  });
  services.api.setResponse(
    'GET /nights/{nightId}/messages',
    buildMessagePage(messages, {revision: 5000}),
  );
  await renderNight(services);
  await tapControl('Chat');
  renderedIds.clear();

  act(() =>
    services.connection.receiveEvent('message:new', {
      nightId: NIGHT_ID,
      revision: 5001,
      message: buildMessage(5001),
    }),
  );
  await advanceTime();

  expect([...renderedIds].sort()).toEqual(['message-5000', 'message-5001']);
});

it('renders only the ticked row of a bill with 100 items', async () => {
  const renderedIds = profileRows(checkboxModule, 'Checkbox', ({isChecked}) =>
    isChecked ? 'ticked' : 'unticked',
  );
  const items = Array.from({length: 100}, (_, index) => ({
    id: `item-${index}`,
    name: `Dish ${index}`,
    price: 100,
    qty: 1,
    claimedBy: [],
  }));
  await renderNight(
    createFakeServices({
      night: buildLiveNight({bills: [buildBill({items, total: 10_000})]}),
    }),
  );
  await tapControl('Bill');
  await tapControl(/Dinner/);
  renderedIds.clear();

  await tapControl('Dish 41, £1.00', 'checkbox');

  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(1);
  expect([...renderedIds]).toEqual(['ticked']);
});
