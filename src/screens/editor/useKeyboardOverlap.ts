import { useEffect, useState } from 'react';
import { useEnvironment } from '../shared/environment';

export function useKeyboardOverlap(): number {
  const { softKeyboard } = useEnvironment().services;
  const [overlapPx, setOverlapPx] = useState(0);
  useEffect(() => softKeyboard.subscribe(setOverlapPx), [softKeyboard]);
  return overlapPx;
}
