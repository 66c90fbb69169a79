import { useNavigation } from '@react-navigation/native';
import { useCallback, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from '../components';
import { SubscriptionPolicyContext, type SubscriptionPolicy } from '../hooks/useLocalQuery';

/** Pauses a hidden tab's queries, so that saving elsewhere waits for no district-wide list. */
export function TabScreenLayout({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();

  const subscribeWhileFocused = useCallback<SubscriptionPolicy>(
    (subscribe) => {
      let unsubscribe = navigation.isFocused() ? subscribe() : undefined;
      function pauseQuery(): void {
        unsubscribe?.();
        unsubscribe = undefined;
      }
      const removeFocusListener = navigation.addListener('focus', () => {
        unsubscribe ??= subscribe();
      });
      const removeBlurListener = navigation.addListener('blur', pauseQuery);
      return () => {
        removeFocusListener();
        removeBlurListener();
        pauseQuery();
      };
    },
    [navigation],
  );

  return (
    <SubscriptionPolicyContext value={subscribeWhileFocused}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </SubscriptionPolicyContext>
  );
}
