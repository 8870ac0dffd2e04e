import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { EmptyState } from './EmptyState';

interface Props {
  onError(error: unknown): void;
  children: ReactNode;
}

function CrashView({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

/** The stores live outside React, so a recording and an unsent SOS go on behind this view. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashView onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
