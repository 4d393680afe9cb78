import Calculator from 'lucide-react-native/icons/calculator';
import Info from 'lucide-react-native/icons/info';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { glossary } from '../../../locales/en/glossary';
import type { ColorName, TextVariant } from '../../../theme';
import { Icon } from '../artwork/Icon';
import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Notice } from '../feedback/Notice';
import { Row } from '../layout/Stack';
import { Sheet } from '../sheets/Sheet';
import { Text } from './Text';

export type FinanceTermName = keyof typeof glossary;

interface FinanceTermProps {
  term: FinanceTermName;
  /** Defaults to the term's own title. */
  label?: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A label that opens a plain explanation of `term`. */
export const FinanceTerm = memo(function FinanceTerm({
  term,
  label,
  variant = 'bodySmall',
  color = 'textSecondary',
}: FinanceTermProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`glossary.${term}.title`);
  const handleClose = () => setIsOpen(false);

  return (
    <>
      <Touchable
        accessibilityHint={t('common.explainTerm')}
        onPress={() => setIsOpen(true)}
        // The padding makes a 44-point target; the margin keeps the line's height.
        style={{ flexShrink: 1, paddingVertical: 12, marginVertical: -12 }}
      >
        <Row gap={4}>
          <Text variant={variant} color={color}>
            {label ?? title}
          </Text>
          <Icon icon={Info} size={14} color="textSecondary" />
        </Row>
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title={title}
        onClose={handleClose}
        footer={<Button label={t('common.gotIt')} onPress={handleClose} />}
      >
        <Text>{t(`glossary.${term}.meaning`)}</Text>
        <Text color="textSecondary">{t(`glossary.${term}.detail`)}</Text>
        <Notice icon={Calculator} message={t(`glossary.${term}.example`)} />
      </Sheet>
    </>
  );
});
