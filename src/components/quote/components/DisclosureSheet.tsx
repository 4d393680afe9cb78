import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { Button, Sheet } from '../../common';
import { QueryContent } from '../../data';
import { DisclosureSkeleton } from './DisclosureSkeleton';
import { DisclosureStatement } from './DisclosureStatement';

interface DisclosureSheetProps {
  isVisible: boolean;
  quote: ComponentProps<typeof QueryContent<Schemas['Quote']>>['query'];
  onClose: () => void;
}

export function DisclosureSheet({
  isVisible,
  quote,
  onClose,
}: DisclosureSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const handleOpenTerms = () => {
    onClose();
    navigation.navigate('Legal', { document: 'terms' });
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('quote.disclosure.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.done')} onPress={onClose} />
          <Button
            variant="ghost"
            size="small"
            label={t('quote.disclosure.readTerms')}
            onPress={handleOpenTerms}
          />
        </>
      }
    >
      <QueryContent query={quote} skeleton={<DisclosureSkeleton />}>
        {(statement) => <DisclosureStatement statement={statement} />}
      </QueryContent>
    </Sheet>
  );
}
