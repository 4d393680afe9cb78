import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useIsOnline } from '../../../hooks';
import { FinanceTerm, ListCard, Notice, Row, SwitchRow } from '../../common';
import { useAutoPayMutation } from '../hooks/useWalletQueries';

export function AutoPayCard({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, variables, error } = useAutoPayMutation();
  const isOn = isPending ? variables : isEnabled;

  return (
    <>
      <ListCard>
        <SwitchRow
          icon={CalendarCheck}
          title={t('wallet.autoPay.title')}
          subtitle={t(isOn ? 'wallet.autoPay.on' : 'wallet.autoPay.off')}
          isOn={isOn}
          isDisabled={!isOnline}
          onChange={(value) => {
            if (!isPending) {
              mutate(value);
            }
          }}
        />
        <Row style={{ paddingVertical: 12 }}>
          <FinanceTerm
            term="autoPay"
            label={t('wallet.autoPay.explain')}
            variant="bodySmall"
            color="textSecondary"
          />
        </Row>
      </ListCard>
      {error && (
        <Notice
          tone="danger"
          title={t('wallet.autoPay.saveFailed')}
          message={getErrorMessage(error)}
        />
      )}
    </>
  );
}
