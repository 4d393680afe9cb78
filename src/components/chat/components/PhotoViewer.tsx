import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../../theme';
import { IconButton } from '../../common';
import { PrivateImage } from '../../data';

interface PhotoViewerProps {
  /** The photo's API path. Null hides the viewer. */
  path: string | null;
  label: string;
  onClose: () => void;
}

const MAX_ZOOM_SCALE = 4;

export function PhotoViewer({ path, label, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  if (path === null) {
    return null;
  }
  return (
    <Modal aria-label={label} statusBarTranslucent onRequestClose={onClose}>
      {/* Only iOS zooms a ScrollView. */}
      <ScrollView
        maximumZoomScale={MAX_ZOOM_SCALE}
        style={{ backgroundColor: colors.camera }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <PrivateImage
          path={path}
          accessibilityLabel={label}
          contentFit="contain"
          style={{ flex: 1, backgroundColor: colors.camera }}
        />
      </ScrollView>
      <View
        style={{
          position: 'absolute',
          top: insets.top + spacing.md,
          right: insets.right + spacing.md,
        }}
      >
        <IconButton
          icon={X}
          variant="overlay"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
    </Modal>
  );
}
