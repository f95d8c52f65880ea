import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { addMonths, type Month } from '@/domain/time/calendar';
import { formatMonth } from '@/lib/i18n/dates';
import { useStoreState } from '@/state/hooks';
import { spacing, textScale } from '@/theme';

import { IconButton, makeStyles, Text } from './ui';
import { ZoneBanner } from './ZoneBanner';

interface TabHeaderProps {
  overline: string;
  title: string;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabHeader({ overline, title, children }: TabHeaderProps) {
  const styles = useStyles();
  return (
    <>
      <Bar>
        <View style={styles.titles}>
          <Text
            variant="overline"
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={textScale.tight}
          >
            {overline}
          </Text>
          <Text role="heading" variant="title">
            {title}
          </Text>
        </View>
        {children}
      </Bar>
      <ZoneBanner />
    </>
  );
}

interface MonthHeaderProps {
  overline: string;
  month: Month;
  onChange: (month: Month) => void;
}

export function MonthHeader({ overline, month, onChange }: MonthHeaderProps) {
  const { t } = useStoreState('t');
  return (
    <TabHeader overline={overline} title={formatMonth(t, month)}>
      <IconButton
        testID="previous-month"
        icon={ChevronLeft}
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        testID="next-month"
        icon={ChevronRight}
        label={t('common.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </TabHeader>
  );
}

export function BackHeader({ title }: { title: string }) {
  const { t } = useStoreState('t');
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Bar>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <Text role="heading" variant="heading" fill style={styles.title}>
        {title}
      </Text>
    </Bar>
  );
}

function Bar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingTop: top + spacing.sm }]}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  title: { paddingRight: spacing.lg },
  titles: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.xs },
}));
