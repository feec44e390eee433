import type { ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';

interface StatusMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons. */
  children?: ReactNode;
}

/** An empty or error state, centered in the available space. */
export function StatusMessage({ illustration, title, message, children }: StatusMessageProps): ReactNode {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" padding="xxl">
      {illustration}
      <Box maxWidth={360} gap="xxs" marginTop="m">
        <Text role="heading" variant="title" textAlign="center">
          {title}
        </Text>
        <Text variant="detail" textAlign="center">
          {message}
        </Text>
      </Box>
      {children && (
        <Box gap="xs" marginTop="l" minWidth={140} maxWidth="100%">
          {children}
        </Box>
      )}
    </Box>
  );
}
