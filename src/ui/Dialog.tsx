import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Box } from './Box';
import { Button, type ButtonVariant } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useInitialFocus } from './useInitialFocus';

/** Below this height, as on a phone in landscape, the dialog is wider and has two buttons in a row. */
const SHORT_WINDOW_HEIGHT_PX = 500;

export interface DialogAction<Choice extends string = string> {
  choice: Choice;
  label: string;
  variant?: ButtonVariant;
}

export interface DialogContent<Choice extends string = string> {
  title: string;
  message: string;
  actions: DialogAction<Choice>[];
  /** The label of a last button that closes the dialog without a choice. */
  dismissLabel: string;
}

interface DialogProps extends DialogContent {
  /** choice is null if the dialog was dismissed. */
  onClose(choice: string | null): void;
}

export function Dialog({ title, message, actions, dismissLabel, onClose }: DialogProps): ReactNode {
  const titleRef = useInitialFocus();
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT_PX;
  const buttonStyle = { flexGrow: 1, flexBasis: isWindowShort ? '40%' : '100%' } as const;
  return (
    <Overlay onDismiss={() => onClose(null)}>
      <Box flex={1} alignItems="center" justifyContent="center" padding="xl" pointerEvents="box-none">
        <Box
          role="alertdialog"
          aria-modal
          aria-label={title}
          flexShrink={1}
          width="100%"
          maxWidth={isWindowShort ? 520 : 380}
          borderRadius="dialog"
          overflow="hidden"
          backgroundColor="surfaceRaised"
        >
          <ScrollView alwaysBounceVertical={false}>
            <Box gap="xs" padding="l" paddingTop="xl">
              <Box ref={titleRef} accessible role="heading" tabIndex={-1}>
                <Text variant="title">{title}</Text>
              </Box>
              <Text variant="detail" marginBottom="s">
                {message}
              </Text>
              <Box flexDirection="row" flexWrap="wrap" gap="xs">
                {actions.map(({ choice, label, variant }) => (
                  <Button
                    key={choice}
                    label={label}
                    variant={variant}
                    style={buttonStyle}
                    onPress={() => onClose(choice)}
                  />
                ))}
                <Button
                  label={dismissLabel}
                  variant={actions.length === 0 ? 'primary' : 'secondary'}
                  style={buttonStyle}
                  onPress={() => onClose(null)}
                />
              </Box>
            </Box>
          </ScrollView>
        </Box>
      </Box>
    </Overlay>
  );
}
