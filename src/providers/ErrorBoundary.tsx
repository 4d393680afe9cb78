import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../components/common';

interface ErrorBoundaryProps {
  children: ReactNode;
}

function RecoveryScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('app.recovery.title')}
        message={t('app.recovery.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

/** Retrying remounts the children, which restarts at the first screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
