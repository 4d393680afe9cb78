import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline, usePermission } from '../../../hooks';
import { useServices } from '../../../services';
import { Button, EmptyState, ErrorState, useToast } from '../../common';
import { StaticBody } from './StaticBody';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

/** Fills a Screen that has `isScrollable={false}`, and asks for the camera. */
export function ScannerView(props: Omit<ViewfinderProps, 'onError'>) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { showToast } = useToast();
  const { status, wasRefused, requestPermission } = usePermission('camera');
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  const openSettings = () => {
    permissions
      .openSettings()
      .catch(() => showToast(t('scan.camera.settingsFailed')));
  };

  if (!isOnline) {
    return (
      <StaticBody>
        <EmptyState
          illustration="offline"
          title={t('common.offline.title')}
          message={t('scan.offlineMessage')}
        />
      </StaticBody>
    );
  }
  if (status === null) {
    return null;
  }
  if (status === 'granted' && !hasFailed) {
    return <Viewfinder {...props} onError={() => setHasFailed(true)} />;
  }
  if (status === 'granted' || status === 'unavailable') {
    return (
      <StaticBody>
        <ErrorState
          title={t('scan.camera.failedTitle')}
          message={t('scan.camera.failedMessage')}
          onRetry={() => {
            setHasFailed(false);
            void requestPermission();
          }}
        />
      </StaticBody>
    );
  }

  const isBlocked = status === 'blocked';
  const isRefused = isBlocked || wasRefused;
  return (
    <StaticBody>
      <EmptyState
        illustration="camera"
        title={t(isRefused ? 'scan.camera.offTitle' : 'scan.camera.askTitle')}
        message={t(
          isRefused ? 'scan.camera.offMessage' : 'scan.camera.askMessage'
        )}
      >
        {!isBlocked && (
          <Button
            label={t('scan.camera.allow')}
            onPress={() => void requestPermission()}
          />
        )}
        {isRefused && (
          <Button
            label={t('scan.camera.openSettings')}
            variant={isBlocked ? 'primary' : 'secondary'}
            onPress={openSettings}
          />
        )}
      </EmptyState>
    </StaticBody>
  );
}
