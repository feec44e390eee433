import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../ui/Box';

/** Marks its parent card as selected, without changing the layout. */
export function SelectionRing(): ReactNode {
  return <Box borderWidth={2} borderColor="accent" borderRadius="card" style={StyleSheet.absoluteFill} />;
}
