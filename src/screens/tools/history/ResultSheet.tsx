import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { ToolResult } from '../../../types/toolResult';
import { useTextContext } from '../common/presenter';
import { ResultPanel } from '../common/ResultParts';

interface ResultSheetProps {
  result: ToolResult;
  onDelete: () => void;
  onClose: () => void;
}

export function ResultSheet({
  result,
  onDelete,
  onClose,
}: ResultSheetProps): ReactNode {
  const { t, formatDateTime } = useTextContext();
  return (
    <Sheet
      title={t(`tools.names.${result.tool}`)}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          icon="delete"
          label={t('common.delete')}
          onPress={onDelete}
        />
      }
    >
      <View style={styles.heading}>
        {result.target !== '' && (
          <AppText variant="rowTitle" isLeftToRight>
            {result.target}
          </AppText>
        )}
        <AppText variant="note" color="textSecondary">
          {formatDateTime(result.createdAt)}
        </AppText>
      </View>
      <ResultPanel result={result} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 6 } });
