import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import type { Workplace } from '@/domain/records';
import { nameWorkplace } from '@/lib/i18n/names';
import { useStoreState } from '@/state/hooks';

import { Dot, Row, Text } from './ui';

/** A dot and a name, for use in a row. It takes the row's free width. */
export function WorkplaceName({
  workplace,
  ...text
}: { workplace: Workplace } & ComponentProps<typeof Text>) {
  const { t } = useStoreState('t');
  return (
    <Row style={styles.name}>
      <Dot color={workplace.color} />
      <Text variant="strong" {...text}>
        {nameWorkplace(t, workplace)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1 },
});
