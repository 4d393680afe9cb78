import Calculator from 'lucide-react-native/icons/calculator';
import Info from 'lucide-react-native/icons/info';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { glossary } from '../../../locales/en/glossary';
import { useTheme, type ColorName, type TextVariant } from '../../../theme';
import { Icon } from '../artwork/Icon';
import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Notice } from '../feedback/Notice';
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

const ICON_GAP = 4;

/** A label that opens a plain explanation of `term`. */
export const FinanceTerm = memo(function FinanceTerm({
  term,
  label,
  variant = 'bodySmall',
  color = 'textSecondary',
}: FinanceTermProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const iconSize = isLargeText ? 20 : 14;
  const iconWidth = ICON_GAP + iconSize;
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`glossary.${term}.title`);
  const handleClose = () => setIsOpen(false);

  return (
    <>
      <Touchable
        accessibilityHint={t('common.explainTerm')}
        onPress={() => setIsOpen(true)}
        // The padding makes a 44-point target; the margin keeps the line's height.
        style={{
          flexShrink: 1,
          paddingRight: iconWidth,
          paddingVertical: 12,
          marginVertical: -12,
        }}
      >
        <Text variant={variant} color={color}>
          {label ?? title}
          {/* The icon hangs in the padding, so it never wraps without the last word. */}
          <View
            style={{
              paddingLeft: ICON_GAP,
              marginRight: -iconWidth,
              transform: [{ translateY: 2 }],
            }}
          >
            <Icon icon={Info} size={iconSize} color="textSecondary" />
          </View>
        </Text>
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
