import { clamp, round } from 'es-toolkit/math';

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

export const SETTING_RANGES = {
  fontSizePt: { min: 8, max: 32, step: 1 },
  lineHeight: { min: 1, max: 2, step: 0.05 },
  widthPercent: { min: 40, max: 100, step: 1 },
  widthFixedPt: { min: 320, max: 1600, step: 1 },
  guidePositionPct: { min: 30, max: 70, step: 1 },
  scrollWindowLines: { min: 0, max: 5, step: 1 },
} satisfies Record<string, NumberRange>;

/** Returns the multiple of step within [min, max] that is nearest to value. */
export function snapToRange(value: number, { min, max, step }: NumberRange): number {
  // The outer rounding removes floating-point error: 28 * 0.05 is 1.4000000000000001.
  return round(Math.round(clamp(value, min, max) / step) * step, 2);
}
