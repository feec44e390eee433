import { clamp } from 'es-toolkit';
import type { EditorConfiguration } from '../../editor-protocol/configuration';
import { getLineHeightPx } from '../configuration';

/** All positions are measured from the top of the page. */
export interface PageGeometry {
  lineHeightPx: number;
  /** The part of the page that no native view covers. */
  uncoveredTopPx: number;
  uncoveredBottomPx: number;
  /** null if typewriter mode is off. */
  guide: { topPx: number; scrollWindowLines: number } | null;
}

/**
 * follow: after an edit or a caret move. The scroll window applies.
 * realign: after the layout changed. The scroll window is ignored.
 * jump: after Find or Go to. Like realign, but also centers a distant line when typewriter mode is off.
 */
export type ScrollReason = 'follow' | 'realign' | 'jump';

/** The error of a measured line position: text rectangles are rounded, and so are large scroll offsets. */
const MEASUREMENT_TOLERANCE_PX = 1.5;

export function computeGeometry(configuration: EditorConfiguration, pageHeightPx: number): PageGeometry {
  const { insets, typewriter } = configuration;
  const lineHeightPx = getLineHeightPx(configuration);
  const uncoveredTopPx = insets.topOverlayPx;
  const uncoveredBottomPx = pageHeightPx - Math.max(insets.sheetPx, insets.bottomOverlayPx);
  if (!typewriter) return { lineHeightPx, uncoveredTopPx, uncoveredBottomPx, guide: null };

  const preferredTopPx = ((pageHeightPx - insets.sheetPx) * typewriter.guidePositionPct) / 100;
  // If less than one line is uncovered, the bottom limit wins, because the top bar fades while typing.
  const topPx = Math.min(Math.max(preferredTopPx, uncoveredTopPx), uncoveredBottomPx - lineHeightPx);
  const guide = { topPx: Math.round(Math.max(0, topPx)), scrollWindowLines: typewriter.scrollWindowLines };
  return { lineHeightPx, uncoveredTopPx, uncoveredBottomPx, guide };
}

/** Returns the top of the first line when typewriter mode is off, and of a restored reading position. */
export function getTextTopPx({ uncoveredTopPx, lineHeightPx }: PageGeometry): number {
  return uncoveredTopPx + lineHeightPx;
}

function isLineUncovered(lineTopPx: number, geometry: PageGeometry): boolean {
  return (
    lineTopPx >= geometry.uncoveredTopPx && lineTopPx + geometry.lineHeightPx <= geometry.uncoveredBottomPx
  );
}

function chooseTopWithoutGuide(lineTopPx: number, geometry: PageGeometry, reason: ScrollReason): number {
  const minTopPx = getTextTopPx(geometry);
  const maxTopPx = geometry.uncoveredBottomPx - 2 * geometry.lineHeightPx;
  const centerTopPx = Math.round((minTopPx + maxTopPx) / 2);
  if (minTopPx > maxTopPx) return centerTopPx;
  const nearestTopPx = clamp(lineTopPx, minTopPx, maxTopPx);
  if (Math.abs(nearestTopPx - lineTopPx) <= MEASUREMENT_TOLERANCE_PX) return lineTopPx;
  return reason === 'jump' ? centerTopPx : nearestTopPx;
}

/** Returns where the top of the caret's line belongs. The result is lineTopPx if the page stays still. */
export function chooseCaretTopPx(lineTopPx: number, geometry: PageGeometry, reason: ScrollReason): number {
  const { guide, lineHeightPx } = geometry;
  if (!guide) return chooseTopWithoutGuide(lineTopPx, geometry, reason);

  const distancePx = Math.abs(lineTopPx - guide.topPx);
  const distanceInLines = Math.round(distancePx / lineHeightPx);
  // The marker would cross the text if the page rested a fraction of a line from the guide.
  const isOnLineGrid = Math.abs(distancePx - distanceInLines * lineHeightPx) <= MEASUREMENT_TOLERANCE_PX;
  const isVisible = distanceInLines === 0 || isLineUncovered(lineTopPx, geometry);
  const canStay =
    reason === 'follow' && distanceInLines <= guide.scrollWindowLines && isOnLineGrid && isVisible;
  return canStay ? lineTopPx : guide.topPx;
}
