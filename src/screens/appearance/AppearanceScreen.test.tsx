import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/screens/renderApp';

async function renderAppearance() {
  const app = await renderApp();
  await app.openFile();
  await pressButton('Appearance');
  return app;
}

async function enterFixedWidth(text: string) {
  await renderAppearance();
  fireEvent.press(screen.getByRole('radio', { name: 'Fixed' }));
  const field = screen.getByLabelText('Width in points');
  fireEvent.changeText(field, text);
  return field;
}

test('a screen reader adjusts a slider by one step', async () => {
  await renderAppearance();
  const slider = screen.getByRole('adjustable', { name: 'Line height' });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ text: '1.65×' });
});

test('a change reaches the page at once', async () => {
  const app = await renderAppearance();

  await pressButton('Increase size');

  expect(app.editor.commands.at(-1)).toMatchObject({ type: 'configure', configuration: { fontSizePx: 20 } });
});

test('"Reset to default" restores Writing and keeps the theme', async () => {
  await renderAppearance();
  fireEvent.press(screen.getByRole('radio', { name: 'Night' }));
  fireEvent.press(screen.getByRole('radio', { name: /^Minimal/ }));

  await pressButton('Reset to default');

  expect(screen.getByRole('radio', { name: /^Writing/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
});

describe('the fixed width field', () => {
  test('names the range while its text is invalid', async () => {
    await enterFixedWidth('12');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 320 to 1600.');
  });

  test.each([
    ['12', '320'],
    ['9000', '1600'],
    ['wide', '680'],
    ['', '680'],
  ])('turns %j into %s when it loses the focus', async (text, expectedValue) => {
    const field = await enterFixedWidth(text);

    fireEvent(field, 'blur');

    expect(field).toHaveDisplayValue(expectedValue);
  });
});
