import { View } from 'react-native';

import { radius } from '@/theme';

export function Dot({ color, size = 10 }: { color: string; size?: number }) {
  return (
    <View
      style={{ width: size, height: size, borderRadius: radius.round, backgroundColor: color }}
    />
  );
}
