import moment from 'moment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { GroupTitle } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { useNow } from '../../../hooks/useNow';
import { useTheme } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../theme/tokens';
import type { ToolResult } from '../../../types/toolResult';
import { joinParts, useTextContext } from '../common/presenter';
import { formatResultSummary } from '../common/presenters';
import { TOOL_ICONS } from '../common/toolIcons';

function DayTitle({ time }: { time: string }): ReactNode {
  const { t, formatDate } = useTextContext();
  const dayCount = moment(useNow())
    .startOf('day')
    .diff(moment(time).startOf('day'), 'days');
  const relativeNames = [t('history.today'), t('history.yesterday')];
  return <GroupTitle title={relativeNames[dayCount] ?? formatDate(time)} />;
}

interface HistoryRowProps {
  result: ToolResult;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onOpen: () => void;
  onDelete: () => void;
}

/** The rows of one day join into a card below that day's title. */
export function HistoryRow({
  result,
  isFirstOfDay,
  isLastOfDay,
  onOpen,
  onDelete,
}: HistoryRowProps): ReactNode {
  const text = useTextContext();
  const { t, formatTime } = text;
  const { colors } = useTheme();
  const toolName = t(`tools.names.${result.tool}`);
  return (
    <View>
      {isFirstOfDay && <DayTitle time={result.createdAt} />}
      <View
        style={[
          styles.segment,
          { borderColor: colors.hairline },
          isFirstOfDay && styles.firstSegment,
          isLastOfDay && styles.lastSegment,
        ]}
      >
        <SwipeToDelete itemId={result.id} onDelete={onDelete}>
          <ListRow
            leading={<IconTile {...TOOL_ICONS[result.tool]} />}
            title={result.target || toolName}
            note={joinParts(
              result.target && toolName,
              formatResultSummary(result, text),
            )}
            value={formatTime(result.createdAt)}
            trailing={null}
            accessibilityActions={[
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={onDelete}
            onPress={onOpen}
          />
        </SwipeToDelete>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0 },
  firstSegment: {
    marginTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
  },
  lastSegment: {
    marginBottom: SPACING.md,
    borderBottomStartRadius: RADII.card,
    borderBottomEndRadius: RADII.card,
  },
});
