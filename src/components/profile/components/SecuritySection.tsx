import { useNavigation } from '@react-navigation/native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { usePinConfirmation } from '../../../hooks';
import {
  ListCard,
  ListRow,
  Notice,
  PinSheet,
  SectionHeader,
  SwitchRow,
  useToast,
} from '../../common';
import { useBiometricPin } from '../hooks/useBiometricPin';
import { useCheckPinMutation } from '../hooks/usePinMutations';

export function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { biometryType, isEnabled, storePin, removePin } = useBiometricPin();
  const checkPin = useCheckPinMutation();
  const showFailure = () =>
    showToast(t('profile.security.biometricsFailed'), 'danger');
  const confirmation = usePinConfirmation({
    onConfirm: (pin) => checkPin.mutateAsync(pin).then(() => pin),
    onSuccess: (pin) => void storePin(pin).catch(showFailure),
  });

  return (
    <>
      <SectionHeader title={t('profile.security.title')} />
      <ListCard>
        <ListRow
          icon={LockKeyhole}
          tone="success"
          title={t('profile.changePin.title')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <ListRow
          icon={KeyRound}
          tone="success"
          title={t('profile.resetPin.title')}
          onPress={() => navigation.navigate('ResetPin')}
        />
        {biometryType && (
          <SwitchRow
            icon={biometryType === 'face' ? ScanFace : Fingerprint}
            tone="success"
            title={t(`common.pin.${biometryType}`)}
            isOn={isEnabled}
            onChange={(isOn) =>
              isOn ? confirmation.open() : void removePin().catch(showFailure)
            }
          />
        )}
      </ListCard>
      {confirmation.errorMessage && (
        <Notice tone="danger" message={confirmation.errorMessage} />
      )}
      <PinSheet
        {...confirmation.sheetProps}
        message={t('profile.security.biometricsMessage')}
      />
    </>
  );
}
