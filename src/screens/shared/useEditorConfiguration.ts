import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { EditingMode, EditorConfiguration, EditorInsets } from '../../editor-protocol/configuration';
import { getTextWidthPx } from '../../settings/textWidth';
import { getTypeface } from '../../settings/typefaces';
import { useColors } from '../../ui/theme';
import { useSettings } from './environment';
import { useReduceMotion } from './useReduceMotion';

interface EditorConfigurationOptions extends EditorInsets {
  editingMode: EditingMode;
  /** A read-only document has neither typewriter mode nor the focus highlight. */
  isReadOnly: boolean;
}

export function useEditorConfiguration(options: EditorConfigurationOptions): EditorConfiguration {
  const { editingMode, isReadOnly, topOverlayPx, bottomOverlayPx, sheetPx } = options;
  const settings = useSettings();
  const colors = useColors();
  const isMotionReduced = useReduceMotion();
  const safeArea = useSafeAreaInsets();
  const pageWidthPx = useWindowDimensions().width - safeArea.left - safeArea.right;

  return useMemo(() => {
    const typeface = getTypeface(settings.fontId, editingMode);
    const { guidePositionPct, scrollWindowLines } = settings;
    return {
      fontFamily: typeface.fontFamily,
      fontSizePx: settings.fontSizePt,
      lineHeight: settings.lineHeight,
      textWidthPx: getTextWidthPx(settings, typeface, pageWidthPx),
      colors,
      typewriter: settings.typewriterOn && !isReadOnly ? { guidePositionPct, scrollWindowLines } : null,
      focusHighlight: isReadOnly ? 'off' : settings.focusHighlight,
      editingMode,
      insets: { topOverlayPx, bottomOverlayPx, sheetPx },
      isMotionReduced,
    };
  }, [
    settings,
    colors,
    isMotionReduced,
    pageWidthPx,
    editingMode,
    isReadOnly,
    topOverlayPx,
    bottomOverlayPx,
    sheetPx,
  ]);
}
