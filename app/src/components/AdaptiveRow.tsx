import { Children, type ComponentProps } from 'react';
import { useIsLargeText } from './FontScaleLimit';
import { Row, Stack } from './Stack';

/** A `Row` that puts each child on a line of its own when text is large. */
export function AdaptiveRow({ children, ...props }: Omit<ComponentProps<typeof Row>, 'wrap'>) {
  if (!useIsLargeText()) return <Row {...props}>{children}</Row>;
  return (
    <Stack {...props} align="stretch">
      {Children.map(children, child => (child ? <Row>{child}</Row> : null))}
    </Stack>
  );
}
