import { radius, spacing } from '@/theme';

import { makeStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

/** One option of a radio group. A thicker border marks the chosen one, besides its colour. */
export function Chip({ isChosen, style, ...rest }: TouchableProps & { isChosen: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      style={[isChosen ? styles.chosen : styles.unchosen, style]}
      {...rest}
    />
  );
}

/** The padding makes up for the border, so that choosing a chip does not change its size. */
const bordered = (borderWidth: number) => ({
  borderWidth,
  borderRadius: radius.control,
  paddingHorizontal: spacing.md + 1 - borderWidth,
  paddingVertical: spacing.xs + 1 - borderWidth,
});

const useStyles = makeStyles((colors) => ({
  unchosen: { ...bordered(1), borderColor: colors.line, backgroundColor: colors.card },
  chosen: { ...bordered(2), borderColor: colors.primary, backgroundColor: colors.tint },
}));
