import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

interface KeyedChild {
  key: string;
  child: ReactElement;
}

/** The elements in `children` and in its fragments, with keys that survive conditional siblings. */
export function flattenChildren(children: ReactNode, keyPrefix = ''): KeyedChild[] {
  return Children.toArray(children)
    .filter(isValidElement<PropsWithChildren>)
    .flatMap((child) => {
      const key = `${keyPrefix}${child.key}`;
      return child.type === Fragment
        ? flattenChildren(child.props.children, key)
        : [{ key, child }];
    });
}
