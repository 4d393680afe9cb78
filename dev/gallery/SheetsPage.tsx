import { useState } from 'react';
import * as UI from '../../src/components/common';

export function SheetsPage() {
  const { showToast } = UI.useToast();
  const [openSheet, setOpenSheet] = useState<'confirm' | 'pin' | null>(null);
  const [pinError, setPinError] = useState<string>();
  const handleClose = () => setOpenSheet(null);

  return (
    <>
      <UI.Button
        label="Confirm sheet"
        onPress={() => setOpenSheet('confirm')}
      />
      <UI.Button label="PIN sheet" onPress={() => setOpenSheet('pin')} />
      <UI.Button label="Toast" onPress={() => showToast('Auto-pay is on')} />
      <UI.FinanceTerm term="effectiveRate" />
      <UI.ConfirmSheet
        isVisible={openSheet === 'confirm'}
        title="Confirm your new plan"
        message="You can use Flexi on this loan again on Aug 8."
        confirmLabel="Confirm new plan"
        onConfirm={() => setOpenSheet('pin')}
        onClose={handleClose}
      >
        <UI.ListCard hasDividers={false}>
          <UI.DetailRow term="flexi" label="Flexi fee" value="₱87.68" />
          <UI.DetailRow label="Last payment" value="Jul 10, 2028" />
        </UI.ListCard>
      </UI.ConfirmSheet>
      <UI.PinSheet
        isVisible={openSheet === 'pin'}
        message="Pay ₱500.00 to Aling Nena Grocery. It goes on your bill due Jun 15, at no interest."
        error={pinError}
        biometryType="fingerprint"
        onBiometricPress={handleClose}
        onSubmit={() => setPinError('Wrong PIN. 4 tries left.')}
        onForgotPin={handleClose}
        onClose={handleClose}
      />
    </>
  );
}
