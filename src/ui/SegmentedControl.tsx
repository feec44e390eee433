import type { ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';

/** At the default text size. Segments that would be narrower wrap to a second row. */
const MIN_SEGMENT_WIDTH_PX = 64;

export interface Segment<Value> {
  value: Value;
  label: string;
}

export interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const fontScale = useFontScale();
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      flexWrap="wrap"
      borderRadius="field"
      backgroundColor="surface"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            style={{ flexGrow: 1, flexBasis: MIN_SEGMENT_WIDTH_PX * fontScale, padding: 3 }}
            onPress={() => onChange(segment.value)}
          >
            <Box
              flexGrow={1}
              justifyContent="center"
              paddingVertical="xxs"
              borderRadius="segment"
              backgroundColor={isSelected ? 'text' : 'transparent'}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'background' : 'textSecondary'}
                textAlign="center"
              >
                {segment.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
