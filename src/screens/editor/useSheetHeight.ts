import { useNavigationState } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isSheetName, SHEET_DETENTS } from '../shared/routes';

/**
 * Returns the height of the open sheet at its initial detent, or 0. An expanded sheet hides the whole
 * page, so the text does not move for it.
 */
export function useSheetHeight(): number {
  const sheetName = useNavigationState((state) => state.routes.map((route) => route.name).find(isSheetName));
  const availableHeightPx = useWindowDimensions().height - useSafeAreaInsets().top;
  return sheetName ? Math.round(SHEET_DETENTS[sheetName][0] * availableHeightPx) : 0;
}
