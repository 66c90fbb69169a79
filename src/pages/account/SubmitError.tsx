import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, useScrollIntoView } from '../../components';

/** Scrolls itself into view, because the return key submits from anywhere in the form. */
export function SubmitError({ message }: { message: string }): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useEffect(() => scrollIntoView(viewRef.current), [scrollIntoView]);
  return (
    <View ref={viewRef} collapsable={false}>
      <Banner tone="bad" message={message} />
    </View>
  );
}
