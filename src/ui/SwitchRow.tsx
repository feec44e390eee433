import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Box } from './Box';
import { Row } from './Row';
import { Text } from './Text';
import { TRANSITION } from './theme';
import { Touchable } from './Touchable';

const TRACK_WIDTH_PX = 50;
const THUMB_SIZE_PX = 26;
const TRACK_PADDING_PX = 2;
const THUMB_TRAVEL_PX = TRACK_WIDTH_PX - THUMB_SIZE_PX - 2 * TRACK_PADDING_PX;

interface SwitchRowProps {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, value, disabled, onChange }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL_PX : 0, TRANSITION) }],
  }));

  return (
    <Touchable role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <Row>
        <Text flex={1}>{label}</Text>
        <Box
          width={TRACK_WIDTH_PX}
          borderRadius="round"
          backgroundColor={value ? 'accent' : 'textDimmed'}
          style={{ padding: TRACK_PADDING_PX }}
        >
          <Animated.View style={thumbStyle}>
            <Box
              width={THUMB_SIZE_PX}
              height={THUMB_SIZE_PX}
              borderRadius="round"
              backgroundColor={value ? 'onAccent' : 'switchThumb'}
            />
          </Animated.View>
        </Box>
      </Row>
    </Touchable>
  );
}
