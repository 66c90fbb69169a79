import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../hooks/describeError';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { EmptyState } from './EmptyState';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.container}>
      <EmptyState
        icon={Danger}
        tone="bad"
        title={t('screenFailed')}
        message={describeError(error)}
        action={{ label: t('retry'), icon: Refresh, onPress: onRetry }}
      />
    </View>
  );
}

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return <ErrorState error={failure.error} onRetry={() => this.setState({ failure: null })} />;
  }
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
});
