import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { describeError } from '../../hooks/describeError';
import { useTranslation } from '../../hooks/useTranslation';
import { localQueryApi } from '../../redux/localQueryApi';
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
  const dispatch = useDispatch();

  function retryRender(): void {
    // A failed query's error is cached, and would be thrown again.
    dispatch(localQueryApi.util.invalidateTags(['failed']));
    onRetry();
  }

  return (
    <View role="alert" style={styles.container}>
      <EmptyState
        icon={Danger}
        tone="bad"
        title={t('screenFailed')}
        message={describeError(error)}
        action={{ label: t('retry'), icon: Refresh, onPress: retryRender }}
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
