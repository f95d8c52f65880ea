import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { fontFamily, fontSize, type ColorName } from '@/theme';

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

/** Large system text enlarges small type most, so that a heading's words still fit on a line. */
const LARGEST_SCALE = { body: 2, heading: 1.3 };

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
      maxFontSizeMultiplier={isLarge ? LARGEST_SCALE.heading : LARGEST_SCALE.body}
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

const variants = StyleSheet.create({
  timer: { fontFamily: bold, fontSize: fontSize.timer, lineHeight: 48, letterSpacing: -1.5 },
  display: { fontFamily: bold, fontSize: fontSize.xxxl, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: fontSize.xxl, lineHeight: 30 },
  heading: { fontFamily: bold, fontSize: fontSize.xl, lineHeight: 26 },
  subheading: { fontFamily: semibold, fontSize: fontSize.lg, lineHeight: 24 },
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
