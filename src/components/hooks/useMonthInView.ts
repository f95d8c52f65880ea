import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type ParamListBase } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Month } from '@/domain/time/calendar';

/** A tab's month: `defaultMonth` until the user turns to another. A tap on the open tab resets it. */
export function useMonthInView(defaultMonth: Month): [Month, (month: Month) => void] {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const [chosen, setChosen] = useState<Month | null>(null);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) setChosen(null);
      }),
    [navigation],
  );

  return [chosen ?? defaultMonth, (month) => setChosen(month === defaultMonth ? null : month)];
}
