import { TextInput as NativeTextInput } from 'react-native';

import { useAppTheme } from '@/context/ThemeContext';
import { useTextStyle } from '@/hooks/useTextStyle';

export function getFocusedInput() {
  return NativeTextInput.State.currentlyFocusedInput();
}

/** An unframed input. Suggestions are off, so that the keyboard does not learn private words. */
export function TextInput({ weight, ...props }) {
  const { colors, colorScheme } = useAppTheme();
  // A line height misaligns the text of a single-line input on iOS.
  const { lineHeight, ...textStyle } = useTextStyle({ weight });

  return (
    <NativeTextInput
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors['muted-foreground']}
      cursorColor={colors.primary}
      style={textStyle}
      {...props}
    />
  );
}
