import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { enterPin, renderScreen } from '../../../test/render';
import { createTestServer, type TestServer } from '../../../test/server';
import { createUser } from '../../../test/server/fixtures/auth';
import {
  createTestServices,
  TEST_PHOTO,
  type TestServices,
} from '../../../test/services';
import { en } from '../../locales/en';
import { AccountStorage } from '../../services/session/AccountStorage';
import { DRAFT_STORAGE_KEY } from './hooks/useDraft';
import { OnboardingScreen } from './OnboardingScreen';
import { ABROAD, EMPTY_DRAFT, type Draft } from './utils/draft';
import type { StepName } from './utils/steps';

const PIN = '135790';
const applicant = createUser({ kycStatus: null });
const FILLED_DRAFT: Draft = {
  ...EMPTY_DRAFT,
  fullName: 'Maria Santos',
  birthDate: '1994-03-18',
  citizenship: 'filipino',
  provinceCode: 'NCR',
  localityCode: '1381300000',
  monthlyIncome: '30,000',
  employer: 'Liwayway Foods',
  idType: 'philsys',
  idNumber: '1234-5678-9012-3456',
  institution: 'gcash',
  accountNumber: '09171234567',
};

interface StepOptions {
  draft?: Partial<Draft>;
  server?: TestServer;
  services?: TestServices;
}

async function renderStep(
  step: StepName,
  {
    draft,
    server = createTestServer(),
    services = createTestServices(server),
  }: StepOptions = {}
) {
  const keychain = new AccountStorage(services.secureStorage, applicant.id);
  await keychain.setItem(
    DRAFT_STORAGE_KEY,
    JSON.stringify({ ...FILLED_DRAFT, ...draft })
  );
  const rendered = await renderScreen(OnboardingScreen, {
    server,
    services,
    user: applicant,
    params: { step },
  });
  const readStoredDraft = async () =>
    JSON.parse(
      (await keychain.getItem(DRAFT_STORAGE_KEY)) ?? 'null'
    ) as Draft | null;
  return { ...rendered, readStoredDraft };
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function submitPhoto() {
  await pressButton('Take photo');
  await pressButton('Use this photo');
}

function createServicesWithPermission(
  requestResult: 'granted' | 'denied' | 'blocked'
) {
  const services = createTestServices(createTestServer());
  services.permissions.checkPermission.mockResolvedValue('denied');
  services.permissions.requestPermission.mockResolvedValue(requestResult);
  return services;
}

describe('form steps', () => {
  test('mark each empty field', async () => {
    await renderStep('personal', { draft: EMPTY_DRAFT });
    await pressButton('Continue');
    expect(await screen.findAllByText(en.errors.field_required)).toHaveLength(
      3
    );
  });

  test("show the server's format error beside the field", async () => {
    const server = createTestServer().refuse(
      'post',
      '/kyc/check',
      'id_number_is_psn',
      422,
      {
        fieldErrors: [{ field: 'idNumber', code: 'id_number_is_psn' }],
      }
    );
    await renderStep('id', { server });
    await pressButton('Continue');
    expect(await screen.findByText(en.errors.id_number_is_psn)).toBeVisible();
    expect(screen.getByLabelText('ID number')).toHaveDisplayValue(
      FILLED_DRAFT.idNumber
    );
  });

  test('name the cause of a bad income', async () => {
    await renderStep('income', { draft: { monthlyIncome: '100.555' } });
    await pressButton('Continue');
    expect(
      await screen.findByText(en.common.amountErrors.tooManyDecimals)
    ).toBeVisible();
  });

  test('store typed input in the keychain on Continue', async () => {
    const { readStoredDraft } = await renderStep('income', {
      draft: { employer: '' },
    });
    await userEvent.paste(
      await screen.findByLabelText('Employer'),
      'Narra Living'
    );
    await pressButton('Continue');
    await waitFor(async () =>
      expect(await readStoredDraft()).toMatchObject({
        employer: 'Narra Living',
      })
    );
  });

  test('need no city from someone who lives abroad', async () => {
    const { navigations } = await renderStep('address', {
      draft: { provinceCode: ABROAD, localityCode: '' },
    });
    await screen.findByText(en.onboarding.reasons.resides_abroad);
    await pressButton('Continue');
    expect(navigations).toMatchObject([{ params: { step: 'income' } }]);
  });

  test('wait while offline', async () => {
    const { services } = await renderStep('personal');
    await screen.findByLabelText('Full name');
    await act(() => services.network.setConnected(false));
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('are refilled from a refused application', async () => {
    await renderScreen(OnboardingScreen, {
      user: createUser({ kycStatus: 'rejected' }),
    });
    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue(
      'Maria Santos'
    );
  });
});

describe('photo steps', () => {
  test('explain the camera before the system asks', async () => {
    const services = createServicesWithPermission('granted');
    await renderStep('idPhoto', { services });
    expect(await screen.findByText(en.onboarding.camera.notice)).toBeVisible();
    expect(services.permissions.requestPermission).not.toHaveBeenCalled();
  });

  test('open settings when the camera is blocked', async () => {
    const services = createServicesWithPermission('blocked');
    await renderStep('idPhoto', { services });
    await pressButton('Allow camera');
    await pressButton('Open Settings');
    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  test('reopen the camera after a failed face check', async () => {
    const server = createTestServer().on('post', '/kyc/photos/{kind}', () => ({
      result: 'retake',
    }));
    await renderStep('selfie', { server });
    await submitPhoto();
    expect(
      await screen.findByText(en.errors.selfie_retake_required)
    ).toBeVisible();
    expect(screen.getByTestId('photo-camera')).toBeOnTheScreen();
  });

  test('continue after a failed retake', async () => {
    const server = createTestServer().on('post', '/kyc/photos/{kind}', () => ({
      result: 'review',
    }));
    const { navigations } = await renderStep('selfie', { server });
    await submitPhoto();
    await pressButton('Continue');
    expect(navigations).toMatchObject([{ params: { step: 'location' } }]);
  });

  test('keep the photo when its upload fails', async () => {
    const server = createTestServer().refuse(
      'post',
      '/kyc/photos/{kind}',
      'service_unavailable',
      503
    );
    await renderStep('idPhoto', { server });
    await submitPhoto();
    await screen.findByText(en.errors.service_unavailable);
    expect(
      screen.getByRole('button', { name: 'Use this photo' })
    ).toBeEnabled();
  });

  test('delete a discarded photo from the phone', async () => {
    const { services } = await renderStep('idPhoto');
    await pressButton('Take photo');
    await pressButton('Retake');
    expect(services.photos.deletePhoto).toHaveBeenCalledWith(TEST_PHOTO);
  });
});

describe('location step', () => {
  test('keeps the coordinates', async () => {
    const { readStoredDraft } = await renderStep('location');
    await pressButton('Share my location');
    await waitFor(async () =>
      expect(await readStoredDraft()).toMatchObject({
        location: { latitude: 14.6 },
      })
    );
  });

  test('continues after a refusal', async () => {
    const { navigations } = await renderStep('location', {
      services: createServicesWithPermission('denied'),
    });
    await pressButton('Share my location');
    await screen.findByText(en.onboarding.location.refused);
    await pressButton('Continue without it');
    expect(navigations).toMatchObject([{ params: { step: 'payout' } }]);
  });
});

describe('review step', () => {
  test('opens a row for editing', async () => {
    const { navigations } = await renderStep('review');
    await pressButton(/₱30,000 a month/);
    expect(navigations).toMatchObject([
      { params: { step: 'income', isEditing: true } },
    ]);
  });

  test('does not confirm an emptied field', async () => {
    await renderStep('review', { draft: { idNumber: '' } });
    expect(
      await screen.findByRole('button', { name: 'Confirm and set my PIN' })
    ).toBeDisabled();
  });
});

describe('PIN step', () => {
  test('starts again when the two entries differ', async () => {
    await renderStep('pin');
    await enterPin(`${PIN}000000`);
    expect(await screen.findByText(en.profile.newPin.mismatch)).toBeVisible();
  });

  test('submits the draft with the confirmed PIN', async () => {
    const { server, navigations } = await renderStep('pin');
    await enterPin(PIN + PIN);
    await waitFor(() =>
      expect(navigations).toMatchObject([{ name: 'KycResult' }])
    );
    expect(server.getRequests('post', '/kyc')).toMatchObject([
      { body: { pin: PIN, localityCode: '1381300000' } },
    ]);
  });

  test('shows the result when an earlier attempt had succeeded', async () => {
    const server = createTestServer().refuse(
      'post',
      '/kyc',
      'application_exists',
      409
    );
    const { navigations } = await renderStep('pin', { server });
    await enterPin(PIN + PIN);
    await waitFor(() =>
      expect(navigations).toMatchObject([{ name: 'KycResult' }])
    );
  });

  test('leads to the step that the server refused', async () => {
    const server = createTestServer().refuse(
      'post',
      '/kyc',
      'kyc_photo_missing',
      422,
      {
        fieldErrors: [{ field: 'selfie', code: 'kyc_photo_missing' }],
      }
    );
    const { navigations } = await renderStep('pin', { server });
    await enterPin(PIN + PIN);
    await pressButton('Fix it');
    expect(navigations).toMatchObject([{ params: { step: 'selfie' } }]);
  });
});
