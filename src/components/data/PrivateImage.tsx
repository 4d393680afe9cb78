import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePrivateImageSource } from '../../hooks';
import { useTheme } from '../../theme';
import { Icon, Touchable } from '../common';

interface PrivateImageProps {
  /** The photo's API path, which is fetched with the bearer token. */
  path: string;
  accessibilityLabel: string;
  contentFit?: ImageContentFit;
  /** Makes the photo a button. A wrapper would nest the retry button inside it. */
  action?: { label: string; onPress: () => void };
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
}

export function PrivateImage({
  path,
  accessibilityLabel,
  contentFit = 'cover',
  action,
  style,
}: PrivateImageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const source = usePrivateImageSource(path);
  const [failedPath, setFailedPath] = useState<string | null>(null);

  const handleRetry = () => {
    setFailedPath(null);
    void source.refetch();
  };

  const image = source.data && (
    <Image
      source={source.data}
      accessibilityLabel={accessibilityLabel}
      contentFit={contentFit}
      // A disk cache would keep ID photos after sign-out.
      cachePolicy="memory"
      recyclingKey={path}
      onError={() => setFailedPath(path)}
      style={styles.image}
    />
  );

  return (
    <View
      style={[
        { overflow: 'hidden', backgroundColor: colors.surfaceRaised },
        style,
      ]}
    >
      {source.isError || failedPath === path ? (
        <Touchable
          accessibilityLabel={t('app.photoRetry')}
          onPress={handleRetry}
          style={styles.retry}
        >
          <Icon icon={ImageOff} color="textSecondary" />
        </Touchable>
      ) : action ? (
        <Touchable
          accessibilityLabel={action.label}
          onPress={action.onPress}
          style={styles.image}
        >
          {image}
        </Touchable>
      ) : (
        image
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  retry: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
