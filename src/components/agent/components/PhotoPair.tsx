import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme';
import { getPhotoPath, PhotoViewer } from '../../chat';
import { Card, Row, Stack, Text } from '../../common';
import { PrivateImage } from '../../data';

interface LabelledPhoto {
  label: string;
  borrowerId: string;
  photoId?: string | null;
}

interface PhotoPairProps {
  photos: [LabelledPhoto, LabelledPhoto];
}

function PhotoTile({ label, borrowerId, photoId }: LabelledPhoto) {
  const { t } = useTranslation();
  const { radii } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const path = photoId ? getPhotoPath(borrowerId, photoId) : null;
  const frame = {
    width: '100%',
    aspectRatio: 1,
    maxHeight: 360,
    borderRadius: radii.card,
  } as const;
  return (
    <Stack flex={1} gap={6}>
      {path === null ? (
        <Card justify="center" style={frame}>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('agent.review.noPhoto')}
          </Text>
        </Card>
      ) : (
        <PrivateImage
          path={path}
          accessibilityLabel={label}
          contentFit="contain"
          action={{
            label: t('agent.review.enlarge', { label }),
            onPress: () => setIsOpen(true),
          }}
          style={frame}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
      <PhotoViewer
        path={isOpen ? path : null}
        label={label}
        onClose={() => setIsOpen(false)}
      />
    </Stack>
  );
}

/** Two photos side by side at every width, for comparing faces. */
export function PhotoPair({ photos }: PhotoPairProps) {
  return (
    <Row align="flex-start">
      {photos.map((photo) => (
        <PhotoTile key={photo.label} {...photo} />
      ))}
    </Row>
  );
}
