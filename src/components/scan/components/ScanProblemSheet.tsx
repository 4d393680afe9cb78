import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../hooks';
import { hasErrorCode } from '../../../services/api';
import { Button, Illustration, Sheet } from '../../common';

interface ScanProblemSheetProps {
  /** Stays set while the sheet slides away. */
  error: unknown;
  isVisible: boolean;
  onClose: () => void;
}

const CODE_PROBLEMS = [
  'qr_invalid',
  'qr_unsupported',
  'qr_personal_code',
] as const;

export function ScanProblemSheet({
  error,
  isVisible,
  onClose,
}: ScanProblemSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const problem = CODE_PROBLEMS.find((code) => hasErrorCode(error, code));
  return (
    <Sheet
      isVisible={isVisible}
      title={t(`scan.problems.${problem ?? 'other'}`)}
      message={getErrorMessage(error)}
      onClose={onClose}
      footer={<Button label={t('scan.scanAgain')} onPress={onClose} />}
    >
      <Illustration name="qr" width={140} />
    </Sheet>
  );
}
