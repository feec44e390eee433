import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { IconButton, type IconButtonProps } from './IconButton';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;

interface RepeatingIconButtonProps extends IconButtonProps {
  onPress(): void;
}

/** Calls onPress once for a tap, and repeatedly while the button is held. */
export function RepeatingIconButton({ onPress, ...props }: RepeatingIconButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isHeld) return;
    repeatPress();
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconButton
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onPress}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...props}
    />
  );
}
