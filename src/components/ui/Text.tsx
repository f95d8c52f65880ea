import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { fontFamily, fontSize, textScale, type ColorName } from '@/theme';

import { useColors } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  /** Figures of equal width, so that times line up and do not jump as they change. */
  tabular?: boolean;
  centered?: boolean;
  /** Takes the free width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  tabular,
  centered,
  fill,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  const isLarge = variants[variant].fontSize >= fontSize.xl;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? textScale.tight : textScale.roomy}
      style={[
        styles.base,
        variants[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...rest}
    />
  );
}

const { regular, semibold, bold } = fontFamily;

// The large variants set no line height, because Android would scale it past their cap.
const variants = StyleSheet.create({
  timer: { fontFamily: bold, fontSize: fontSize.timer, letterSpacing: -1.5 },
  display: { fontFamily: bold, fontSize: fontSize.xxxl, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: fontSize.xxl },
  heading: { fontFamily: bold, fontSize: fontSize.xl },
  strong: { fontFamily: semibold, fontSize: fontSize.md, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: fontSize.md, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: fontSize.sm, lineHeight: 20 },
  small: { fontFamily: regular, fontSize: fontSize.sm, lineHeight: 20 },
  figure: { fontFamily: semibold, fontSize: fontSize.xs, lineHeight: 16, letterSpacing: -0.5 },
  caption: { fontFamily: regular, fontSize: fontSize.xs, lineHeight: 16 },
  overline: {
    fontFamily: regular,
    fontSize: fontSize.xs,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
