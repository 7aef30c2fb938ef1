import type { ReactElement, ReactNode } from 'react';
import { Platform, type TextProps } from 'react-native';
import { RIGHT_TO_LEFT_LETTERS } from '@/domain/languages/direction';

const RIGHT_TO_LEFT = new RegExp(`[${RIGHT_TO_LEFT_LETTERS}]`);
const LEFT_TO_RIGHT = /[a-z\d]/i;

// Far apart, so that no vowel sign of the second reaches into the first.
const LINES = { lineHeight: '2lh', marginBlock: '-0.25lh', paddingInlineEnd: '0.75em' };

/** A browser cuts a line at its edge, which is the start of a German word in an Arabic line. Phones cut at the end. */
export function isMixedLine({ numberOfLines, children }: TextProps): boolean {
  if (Platform.OS !== 'web' || numberOfLines !== 1 || typeof children !== 'string') return false;
  return RIGHT_TO_LEFT.test(children) && LEFT_TO_RIGHT.test(children);
}

/** Wraps the text and shows its first line. The ellipsis is as tall as the other lines, so it shows only with them. */
export function MixedLine({ children }: { children: ReactNode }): ReactElement {
  return (
    <span className="block overflow-hidden" style={{ maxHeight: '1lh' }}>
      <span className="relative block whitespace-normal break-all" style={LINES}>
        {children}
        <span
          aria-hidden
          className="absolute end-0 top-0 overflow-hidden web:after:content-['…']"
          style={{ bottom: '1lh' }}
        />
      </span>
    </span>
  );
}
