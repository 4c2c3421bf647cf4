import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useAppDispatch } from '../../../hooks/useStore';
import type { Replacement } from '../../../lib/servers/replacements';
import { formatHostPort } from '../../../lib/settings/urlInput';
import { findReplacements } from '../../../reducers/servers/replacementThunks';
import type { ServerInput } from '../../../types/server';

const MAX_LISTED_SERVER_COUNT = 50;

/** The replacements to make, or null when the user dismissed the question. */
type Answer = Replacement[] | null;

interface ReplacementSheetProps {
  replacements: Replacement[];
  onAnswer: (answer: Answer) => void;
}

function ReplacementSheet({
  replacements,
  onAnswer,
}: ReplacementSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('import.replaceTitle', { count: replacements.length })}
      onClose={() => onAnswer(null)}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('import.keepBoth')}
            onPress={() => onAnswer([])}
          />
          <Button
            label={t('import.replace')}
            onPress={() => onAnswer(replacements)}
          />
        </ButtonRow>
      }
    >
      <AppText variant="bodySmall" color="textSecondary">
        {t('import.replaceMessage')}
      </AppText>
      <ListGroup>
        {replacements.slice(0, MAX_LISTED_SERVER_COUNT).map(({ server }) => (
          <ListRow
            key={server.id}
            isNoteLeftToRight
            title={server.name}
            note={formatHostPort(server.host, server.port)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

interface ReplacementPrompt {
  replacementSheet: ReactNode;
  /** Asks only when `inputs` hold new versions of saved servers. */
  requestReplacements: (inputs: ServerInput[]) => Promise<Answer>;
}

export function useReplacementPrompt(): ReplacementPrompt {
  const dispatch = useAppDispatch();
  const [sheetProps, setSheetProps] = useState<ReplacementSheetProps>();

  async function requestReplacements(inputs: ServerInput[]): Promise<Answer> {
    const replacements = await dispatch(findReplacements(inputs));
    if (replacements.length === 0) {
      return [];
    }
    const answer = await new Promise<Answer>(onAnswer =>
      setSheetProps({ replacements, onAnswer }),
    );
    setSheetProps(undefined);
    return answer;
  }

  return {
    replacementSheet: sheetProps && <ReplacementSheet {...sheetProps} />,
    requestReplacements,
  };
}
