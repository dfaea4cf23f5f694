import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

type TextFieldProps = TextInputProps & { label: string; className: string };

/** A text input without suggestions, which would complete or reveal a message. */
export function TextField({ label, className, ...props }: TextFieldProps): ReactElement {
  const colors = useThemeColors();

  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      className={`rounded-control border-2 border-outline bg-background px-3 text-text focus:border-primary ${className}`}
      {...props}
    />
  );
}
