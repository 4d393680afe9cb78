import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as UI from '../../src/components/common';
import { parseAmount } from '../../src/utils';

const createOptions = (labels: string[]) =>
  labels.map((label) => ({ value: label, label }));

const CITIES = createOptions([
  'Caloocan',
  'Las Piñas',
  'Makati',
  'Malabon',
  'Mandaluyong',
  'Manila',
  'Marikina',
  'Parañaque',
  'Pasay',
  'Pasig',
]);
const FLEXI_KINDS = createOptions(['Move due date', 'Lower my payment']);

export function FormsPage() {
  const { t } = useTranslation();
  const { showToast } = UI.useToast();
  const [amount, setAmount] = useState('11,69');
  const [query, setQuery] = useState('');
  const [code, setCode] = useState('481');
  const [city, setCity] = useState('');
  const [birthDate, setBirthDate] = useState('');
  const [flexiKind, setFlexiKind] = useState('Move due date');
  const [termMonths, setTermMonths] = useState(9);
  const [isOn, setIsOn] = useState(true);
  const amountError = parseAmount(amount).error;
  const handlePress = () => showToast('Pressed');

  return (
    <>
      <UI.Card>
        <UI.Slider
          label="Term"
          min={1}
          max={24}
          value={termMonths}
          valueText={`${termMonths} months`}
          minLabel="1 month"
          centerLabel={`${termMonths} months`}
          maxLabel="24 months"
          onChange={setTermMonths}
        />
      </UI.Card>
      <UI.Select
        label="City"
        options={CITIES}
        value={city}
        onChange={setCity}
      />
      <UI.Select
        label="Change"
        options={FLEXI_KINDS}
        value={flexiKind}
        onChange={setFlexiKind}
      />
      <UI.TextField
        label="Mobile number"
        prefix="+63"
        inputMode="tel"
        placeholder="917 555 0142"
        hint="We'll text you a code."
      />
      <UI.AmountField
        label="Amount"
        value={amount}
        error={amountError && t(`common.amountErrors.${amountError}`)}
        onChangeText={setAmount}
      />
      <UI.SearchField
        label="Search stores"
        value={query}
        onChangeText={setQuery}
      />
      <UI.CodeField label="6-digit code" value={code} onChangeText={setCode} />
      <UI.DateField
        label="Birth date"
        value={birthDate}
        minimumDate="1920-01-01"
        maximumDate="2010-01-01"
        onChange={setBirthDate}
      />
      <UI.SegmentedControl
        label="Flexi"
        options={FLEXI_KINDS}
        value={flexiKind}
        onChange={setFlexiKind}
      />
      <UI.ListCard>
        <UI.SwitchRow
          title="Auto-pay"
          subtitle="From your wallet"
          isOn={isOn}
          onChange={setIsOn}
        />
        <UI.RadioRow
          icon={Wallet}
          title="Gaan wallet"
          isSelected={isOn}
          onPress={() => setIsOn(true)}
        />
        <UI.RadioRow
          icon={Wallet}
          title="GCash"
          isSelected={!isOn}
          onPress={() => setIsOn(false)}
        />
      </UI.ListCard>
      <UI.Checkbox
        label="I have read the terms"
        isChecked={isOn}
        onChange={setIsOn}
      >
        I have read the{' '}
        <UI.InlineLink onPress={handlePress}>terms</UI.InlineLink>
      </UI.Checkbox>
      <UI.Row stacksOnLargeText>
        <UI.Button
          flex={1}
          variant="secondary"
          label="Flexi"
          onPress={handlePress}
        />
        <UI.Button flex={2} label="Pay ₱974.00" onPress={handlePress} />
      </UI.Row>
      <UI.Button label="Paying" isLoading onPress={handlePress} />
      <UI.Button
        label="Accept"
        disabledReason="Exceeds available limit"
        onPress={handlePress}
      />
      <UI.Button
        variant="danger"
        label="Delete my data"
        onPress={handlePress}
      />
      <UI.Row isWrapping>
        <UI.Button
          size="small"
          variant="tonal"
          icon={Share}
          label="Share"
          onPress={handlePress}
        />
        <UI.Button
          size="small"
          variant="ghost"
          label="Skip"
          onPress={handlePress}
        />
        <UI.IconButton
          variant="filled"
          icon={Share}
          label="Send"
          onPress={handlePress}
        />
        <UI.IconButton
          icon={Wallet}
          label="Wallet, updated"
          hasDot
          onPress={handlePress}
        />
      </UI.Row>
    </>
  );
}
