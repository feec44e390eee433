import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Box, type BoxProps } from './Box';
import { Separator } from './Separator';

/** A rounded group of rows with a separator between each two. */
export function Card({ children, ...props }: BoxProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Box backgroundColor="surfaceRaised" borderRadius="card" overflow="hidden" {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator marginLeft="m" />}
          {row}
        </Fragment>
      ))}
    </Box>
  );
}
