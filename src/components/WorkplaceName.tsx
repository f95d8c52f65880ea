import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import type { Workplace } from '@/domain/records';

import { Dot, Row, Text } from './ui';

/** A dot and a name, for use in a row. It takes the row's free width. */
export function WorkplaceName({
  workplace,
  ...text
}: { workplace: Workplace } & ComponentProps<typeof Text>) {
  return (
    <Row style={styles.name}>
      <Dot color={workplace.color} />
      <Text variant="strong" {...text}>
        {workplace.name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1 },
});
