import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

const TEXT_INSET = 18;

interface ListGroupProps {
  title?: string;
  note?: string;
  children: ReactNode;
}

/** A card of rows with a separator between each pair. */
export function ListGroup({
  title,
  note,
  children,
}: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <GroupTitle title={title} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </View>
        ))}
      </Card>
      {note !== undefined && <GroupNote note={note} />}
    </View>
  );
}

export function GroupTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

export function GroupNote({ note }: { note: string }): ReactNode {
  return (
    <AppText variant="note" color="textSecondary" style={styles.note}>
      {note}
    </AppText>
  );
}

export function Separator(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.separator, { backgroundColor: colors.hairline }]} />
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { marginTop: SPACING.md, paddingHorizontal: TEXT_INSET },
  note: { paddingHorizontal: TEXT_INSET },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth, marginStart: SPACING.lg },
});
