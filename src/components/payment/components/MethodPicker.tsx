import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { ListCard, ListRow, Stack } from '../../common';
import { GROUP_ICONS, type Method, type MethodGroup } from '../utils/methods';
import { MethodRow } from './MethodRow';
import { MethodSheet } from './MethodSheet';

interface MethodPickerProps {
  methods: Schemas['PaymentMethodList'];
  value: Method | undefined;
  onChange: (id: Method['id']) => void;
  /** Without it, the Gaan wallet is not offered. */
  walletBalance?: string;
}

const GATEWAY_GROUPS = ['ewallet', 'bank', 'counter', 'qr'] as const;

export function MethodPicker({
  methods,
  value,
  onChange,
  walletBalance,
}: MethodPickerProps) {
  const { t } = useTranslation();
  const [sheetGroup, setSheetGroup] = useState<MethodGroup>('ewallet');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const offeredMethods = methods.items.filter(
    ({ id }) => id !== 'wallet' || walletBalance !== undefined
  );
  const pinnedMethods = offeredMethods.filter(({ id }) =>
    ['wallet', methods.lastUsed, value?.id].includes(id)
  );
  const listedGroups = GATEWAY_GROUPS.filter((group) =>
    offeredMethods.some(
      (method) => method.group === group && !pinnedMethods.includes(method)
    )
  );

  function handleGroupPress(group: MethodGroup) {
    const [firstMethod, ...otherMethods] = offeredMethods.filter(
      (method) => method.group === group
    );
    if (firstMethod && otherMethods.length === 0) {
      onChange(firstMethod.id);
    } else {
      setSheetGroup(group);
      setIsSheetVisible(true);
    }
  }

  function renderMethod(method: Method) {
    return (
      <MethodRow
        key={method.id}
        method={method}
        walletBalance={walletBalance}
        isLastUsed={method.id === methods.lastUsed}
        isSelected={method.id === value?.id}
        onPress={() => {
          onChange(method.id);
          setIsSheetVisible(false);
        }}
      />
    );
  }

  return (
    <>
      {pinnedMethods.length > 0 && (
        <Stack role="radiogroup" aria-label={t('payment.methods.title')}>
          {pinnedMethods.map((method) => (
            <ListCard key={method.id} isSelected={method.id === value?.id}>
              {renderMethod(method)}
            </ListCard>
          ))}
        </Stack>
      )}
      <ListCard>
        {listedGroups.map((group) => (
          <ListRow
            key={group}
            icon={GROUP_ICONS[group]}
            title={t(`payment.groups.${group}`)}
            subtitle={t(`payment.groupHints.${group}`)}
            onPress={() => handleGroupPress(group)}
          />
        ))}
      </ListCard>
      <MethodSheet
        isVisible={isSheetVisible}
        group={sheetGroup}
        methods={offeredMethods}
        renderMethod={renderMethod}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
