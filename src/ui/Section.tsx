import type { ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown opposite the title. */
  detail?: string;
  children: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactNode {
  return (
    <Box gap="xs">
      <Box flexDirection="row" justifyContent="space-between" paddingHorizontal="xxs">
        <Text role="heading" variant="captionStrong">
          {title}
        </Text>
        {detail && (
          <Text role="status" variant="caption">
            {detail}
          </Text>
        )}
      </Box>
      {children}
    </Box>
  );
}
