import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { NumberRange } from '../settings/ranges';
import { Box } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { DISABLED_OPACITY, TOUCH_TARGET_PX, useColors } from './theme';

interface SliderRowProps {
  label: string;
  value: number;
  valueText: string;
  range: NumberRange;
  hasStepper?: boolean;
  disabled?: boolean;
  /** value can be off the step by a floating-point error. */
  onChange(value: number): void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SliderRow({
  label,
  value,
  valueText,
  range,
  hasStepper,
  disabled,
  onChange,
}: SliderRowProps): ReactNode {
  const colors = useColors();

  function moveBySteps(stepCount: number): void {
    if (!disabled) onChange(value + stepCount * range.step);
  }

  return (
    <Box paddingTop="s" paddingBottom="xxs" opacity={disabled ? DISABLED_OPACITY : 1}>
      <Box aria-hidden flexDirection="row" gap="s" paddingHorizontal="m">
        <Text flex={1}>{label}</Text>
        <Text color="textSecondary">{valueText}</Text>
      </Box>
      <Box flexDirection="row" alignItems="center" paddingHorizontal={hasStepper ? 'xxs' : 'm'}>
        {hasStepper && (
          <IconButton
            label={`Decrease ${label.toLowerCase()}`}
            icon={Minus}
            size={18}
            disabled={disabled || value <= range.min}
            onPress={() => moveBySteps(-1)}
          />
        )}
        {/* The native sliders announce a percentage, so this view stands in for them with valueText. */}
        <Box
          flex={1}
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={valueText}
          aria-disabled={disabled}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={(event) =>
            moveBySteps(event.nativeEvent.actionName === 'increment' ? 1 : -1)
          }
        >
          <Box aria-hidden>
            <Slider
              style={{ height: TOUCH_TARGET_PX }}
              value={value}
              minimumValue={range.min}
              maximumValue={range.max}
              step={range.step}
              disabled={disabled}
              tapToSeek
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.separator}
              thumbTintColor={colors.accent}
              onValueChange={onChange}
            />
          </Box>
        </Box>
        {hasStepper && (
          <IconButton
            label={`Increase ${label.toLowerCase()}`}
            icon={Plus}
            size={18}
            disabled={disabled || value >= range.max}
            onPress={() => moveBySteps(1)}
          />
        )}
      </Box>
    </Box>
  );
}
