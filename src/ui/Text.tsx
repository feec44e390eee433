import { createText } from '@shopify/restyle';
import type { ComponentProps, ReactNode } from 'react';
import { MAX_FONT_SCALE, type Theme } from './theme';

const ThemedText = createText<Theme>();

export function Text(props: ComponentProps<typeof ThemedText>): ReactNode {
  return <ThemedText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
