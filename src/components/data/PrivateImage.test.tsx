import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createTestServices } from '../../../test/services';
import { PrivateImage } from './PrivateImage';

const image = (
  <PrivateImage
    path="/photos/1"
    accessibilityLabel="Selfie"
    style={{ width: 80, height: 80 }}
  />
);

test('requests the photo with the bearer token', async () => {
  const { services } = await renderWithProviders(image);

  expect(await screen.findByLabelText('Selfie')).toBeOnTheScreen();
  expect(services.photos.resolveImageSource).toHaveBeenCalledWith(
    'https://api.gaan.test/photos/1',
    { Authorization: 'Bearer test-token' }
  );
});

test('loads a failed photo again on a tap', async () => {
  const server = createTestServer();
  const services = createTestServices(server);
  services.photos.resolveImageSource.mockRejectedValueOnce(new Error('404'));
  await renderWithProviders(image, { server, services });

  await userEvent.press(await screen.findByLabelText(/did not load/));

  expect(await screen.findByLabelText('Selfie')).toBeOnTheScreen();
});
