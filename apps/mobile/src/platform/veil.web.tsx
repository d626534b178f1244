import { useLayoutEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { VeilProps } from './veil';

/** Takes its content out of the page, where no style, extension or saved copy can bring it to light. */
export function Veil({ drawn, children }: VeilProps): ReactElement {
  const inner = useRef<View>(null);
  useLayoutEffect(() => {
    if (!drawn) return undefined;
    const content = inner.current as unknown as HTMLElement;
    const { parentElement } = content;
    const scrolled = [...content.querySelectorAll('*')]
      .map((element) => ({ element, scrollTop: element.scrollTop, scrollLeft: element.scrollLeft }))
      .filter(({ scrollTop, scrollLeft }) => scrollTop !== 0 || scrollLeft !== 0);
    content.remove();
    return () => {
      parentElement?.append(content);
      // Not `scrollTo`, which a ScrollView replaces with its own.
      for (const { element, ...offset } of scrolled) Object.assign(element, offset);
    };
  }, [drawn]);
  // React itself only ever moves or removes the outer view.
  return (
    <View style={{ flex: 1 }}>
      <View ref={inner} style={{ flex: 1 }}>
        {children}
      </View>
    </View>
  );
}
