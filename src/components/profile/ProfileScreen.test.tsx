import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { enterPin, renderScreen } from '../../../test/render';
import { renderApp } from '../../../test/renderApp';
import { createTestServer } from '../../../test/server';
import { createUser } from '../../../test/server/fixtures/auth';
import { createTestServices } from '../../../test/services';
import { en } from '../../locales/en';
import { readSession } from '../../services/session/sessionStorage';
import { LegalScreen } from './LegalScreen';
import { LenderScreen } from './LenderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { PersonalDetailsScreen } from './PersonalDetailsScreen';
import { ProfileScreen } from './ProfileScreen';

async function pressText(text: string) {
  await userEvent.press(await screen.findByText(text));
}

describe('Profile', () => {
  test('hides PIN and payout options from an applicant', async () => {
    await renderScreen(ProfileScreen, {
      user: createUser({ kycStatus: null }),
    });
    await screen.findByText('Your data');
    expect(screen.queryByText(/Change PIN|Payout accounts/)).toBeNull();
  });

  test('stores a verified PIN for biometric confirmation', async () => {
    const { services } = await renderScreen(ProfileScreen);
    await pressText(en.common.pin.fingerprint);
    await enterPin('135790');
    await waitFor(() =>
      expect(services.biometrics.storePin).toHaveBeenCalledWith(
        '135790',
        expect.any(String)
      )
    );
  });

  test('does not store a wrong PIN', async () => {
    const server = createTestServer().refuse(
      'post',
      '/profile/pin/check',
      'pin_incorrect'
    );
    const { services } = await renderScreen(ProfileScreen, { server });
    await pressText(en.common.pin.fingerprint);
    await enterPin('000000');
    await screen.findByText(en.errors.pin_incorrect);
    expect(services.biometrics.storePin).not.toHaveBeenCalled();
  });

  test('says why the data copy failed', async () => {
    await renderScreen(ProfileScreen, {
      server: createTestServer().refuse(
        'get',
        '/profile/export',
        'rate_limited',
        429
      ),
    });
    await pressText('Download my data');
    expect(await screen.findByText(en.errors.rate_limited)).toBeOnTheScreen();
  });

  test('signs out while offline', async () => {
    const server = createTestServer();
    const services = createTestServices(server);
    services.network.setConnected(false);
    await renderApp({ server, services });
    await userEvent.press(
      await screen.findByRole('button', { name: /^Profile/ })
    );
    await pressText('Sign out');
    await pressText('Yes, sign out');
    await waitFor(async () => expect(await readSession(services)).toBeNull());
  });
});

describe('Personal details', () => {
  test('shows the masked ID number', async () => {
    await renderScreen(PersonalDetailsScreen);
    expect(await screen.findByText('•••• 3456')).toBeVisible();
  });

  test('offers Retry when loading fails', async () => {
    await renderScreen(PersonalDetailsScreen, {
      server: createTestServer().refuse(
        'get',
        '/profile',
        'internal_error',
        500
      ),
    });
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });
});

describe('Notifications', () => {
  test('sends a changed switch to the server', async () => {
    const { server } = await renderScreen(NotificationSettingsScreen);
    await pressText('On this phone');
    await waitFor(() =>
      expect(server.getRequests('patch', '/profile')).toMatchObject([
        { body: { isPushEnabled: false } },
      ])
    );
  });

  test('keeps a refused email beside its error', async () => {
    await renderScreen(NotificationSettingsScreen, {
      server: createTestServer().refuse('patch', '/profile', 'email_invalid'),
    });
    await userEvent.paste(
      await screen.findByLabelText('Email (optional)'),
      'maria@gmail'
    );
    await pressText('Save');
    expect(await screen.findByText(en.errors.email_invalid)).toBeVisible();
    expect(screen.getByLabelText('Email (optional)')).toHaveDisplayValue(
      'maria@gmail'
    );
  });
});

test('the lender screen shows the SEC registration number', async () => {
  await renderScreen(LenderScreen);
  expect(await screen.findByText('SAMPLE-000000')).toBeVisible();
});

test('a legal document loads while signed out', async () => {
  await renderScreen(LegalScreen, {
    user: null,
    params: { document: 'privacy' },
  });
  expect(await screen.findByText('privacy in en')).toBeVisible();
});
