import { screen, waitFor } from '@testing-library/react-native';
import type { ReactTestRendererJSON, ReactTestRendererNode } from 'react-test-renderer';
import { WINDOW_SIZE } from './nativeModules';

// `onTimeout` omits the view tree from the message.
export const WAIT_OPTIONS = { timeout: 30_000, onTimeout: (error: Error) => error };

function listViews(
  nodes: (ReactTestRendererNode | null)[] = [screen.toJSON()].flat(),
): ReactTestRendererJSON[] {
  return nodes.flatMap((node) =>
    node && typeof node !== 'string' ? [node, ...listViews(node.children ?? [])] : [],
  );
}

function getOwnText({ children }: ReactTestRendererJSON): string {
  return (children ?? []).filter((child) => typeof child === 'string').join('');
}

/** Waits until `expected` matches a text, an input's value or an accessibility label. */
export function expectContent(expected: string | RegExp): Promise<void> {
  return waitFor(() => {
    const views = listViews();
    // Jest has no layout engine, and some views render their content only once they have a size.
    const layout = { x: 0, y: 0, ...WINDOW_SIZE };
    for (const { props } of views) props.onLayout?.({ nativeEvent: { layout } });
    const content = views
      .flatMap((view) => [
        getOwnText(view),
        view.props.value,
        view.props['aria-label'],
        view.props.accessibilityLabel,
      ])
      .filter(Boolean);
    expect(content.join(' | ')).toMatch(expected);
  }, WAIT_OPTIONS);
}

/** A browser shows these, but React Native refuses them. */
export function listStringsOutsideText(): string[] {
  return listViews()
    .filter(({ type }) => type !== 'Text')
    .map(getOwnText)
    .filter(Boolean);
}
