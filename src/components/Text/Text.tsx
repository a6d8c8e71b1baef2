import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { TEXT_STYLES, type TextVariant } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

// At 200% a single word in these variants is wider than a small phone.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  timer: 1.4,
  sheetTitle: 1.4,
  heading: 1.7,
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
