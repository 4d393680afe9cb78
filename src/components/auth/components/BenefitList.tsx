import Eye from 'lucide-react-native/icons/eye';
import Percent from 'lucide-react-native/icons/percent';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme';
import { IconTile, Row, Stack, Text } from '../../common';

const BENEFITS = [
  { name: 'deals', icon: Percent },
  { name: 'speed', icon: Zap },
  { name: 'fees', icon: Eye },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Stack>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name}>
          {!isLargeText && <IconTile icon={icon} />}
          <Stack flex={1} gap={0}>
            <Text variant="bodyStrong">
              {t(`auth.welcome.benefits.${name}.title`)}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t(`auth.welcome.benefits.${name}.detail`)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
