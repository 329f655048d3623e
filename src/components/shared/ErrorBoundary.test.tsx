import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {renderApp, tapControl} from '../../../test/renderApp';

it('recovers from a failed start-up on Restart', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  jest
    .spyOn(services.tokenStore, 'load')
    .mockRejectedValueOnce(new Error('keychain is locked'));
  await renderApp(services);

  await tapControl('Restart Nightjar');

  expect(await screen.findByText('Nothing listed yet')).toBeOnTheScreen();
});
