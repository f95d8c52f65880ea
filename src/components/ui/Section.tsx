import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Column } from './layout';
import { Text } from './Text';
import { makeStyles } from './theme';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column>
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      {children}
    </Column>
  );
}

/** Rows on one card, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { gap: 0, padding: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
}));
