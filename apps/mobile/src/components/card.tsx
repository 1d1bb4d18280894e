import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, useColors } from '../theme/theme.ts';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

/** One surface for related rows, with a hairline between them. */
export function ListCard({ children, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.listCard} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.surface, padding: SPACING.lg, gap: SPACING.md },
  listCard: { padding: 0, gap: 0, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.lg },
});
