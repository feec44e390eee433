import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Box } from './Box';
import { Text } from './Text';
import { useColors } from './theme';

const APPEARANCE_DELAY_MS = 300;

interface LoadingIndicatorProps {
  label: string;
  children?: ReactNode;
}

/** Renders nothing at first, so that a quick operation shows no indicator. */
export function LoadingIndicator({ label, children }: LoadingIndicatorProps): ReactNode {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="m" padding="xxl">
      <ActivityIndicator aria-label={label} size="large" color={colors.textSecondary} />
      <Text aria-hidden variant="detail" textAlign="center">
        {label}
      </Text>
      {children}
    </Box>
  );
}
