import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileImport } from '@/core/imports/records';
import { getImportedGroupId } from '@/core/imports/splitwise/group';
import type { SplitwiseChoices, SplitwisePreview } from '@/core/imports/splitwise/protocol';
import { verifyImportedBalances } from '@/core/imports/splitwise/verification';
import { Button, Card, EmptyState, Notice, RowGroup, ScreenScroll, Section } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useBalances } from '@/src/hooks/useBalances';
import { useRecord } from '@/src/hooks/useRecordView';
import { SkippedLinesRow } from '../SkippedLines';
import { UndoImportButton } from '../UndoImportButton';
import { describeContents, PersonBalanceRow } from './SplitwiseSummary';

interface BalanceVerificationProps {
  teamId: string;
  preview: SplitwisePreview;
  choices: SplitwiseChoices;
}

/** Shows the balances that the saved records give, beside the file's. */
function BalanceVerification({ teamId, preview, choices }: BalanceVerificationProps): ReactNode {
  const { t } = useTranslation('imports');
  const { people, outcome } = verifyImportedBalances(preview, choices, teamId, useBalances(teamId));
  const isConverted = outcome === 'equal' && Object.keys(choices.rates).length > 0;
  const message = t(`splitwise.totals.${isConverted ? 'equalConverted' : outcome}`);
  return (
    <Section title={t('splitwise.balances')}>
      {outcome === 'different' ? (
        <Notice tone="warning" message={message} />
      ) : (
        <Notice tone="positive" icon="checkmark-circle-outline" message={message} />
      )}
      <RowGroup>
        {people.map((person) => (
          <PersonBalanceRow key={person.name} {...person} currency={choices.group.currency} />
        ))}
      </RowGroup>
    </Section>
  );
}

interface SplitwiseResultProps extends Omit<BalanceVerificationProps, 'teamId'> {
  fileImport: FileImport;
  onUndone: () => void;
}

export function SplitwiseResult({ fileImport, preview, choices, onUndone }: SplitwiseResultProps): ReactNode {
  const { t } = useTranslation('imports');
  const { openScreen, replaceScreen } = useAppNavigation();
  const teamId = getImportedGroupId(fileImport.id);
  const isPulled = useRecord('team', teamId) !== undefined;
  const { skipped } = preview;
  return (
    <ScreenScroll>
      <Card gap="sm">
        <EmptyState
          icon="checkmark"
          title={t('splitwise.doneTitle', { name: choices.group.name })}
          message={describeContents(preview)}
        />
        <Button label={t('splitwise.openGroup')} onPress={() => replaceScreen('Group', { teamId })} />
        <Button variant="outline" label={t('splitwise.invite')} onPress={() => openScreen('Members', { teamId })} />
      </Card>
      {isPulled && <BalanceVerification teamId={teamId} preview={preview} choices={choices} />}
      {skipped.length > 0 && (
        <RowGroup>
          <SkippedLinesRow count={skipped.length} listLines={() => skipped} />
        </RowGroup>
      )}
      <UndoImportButton fileImport={fileImport} onUndone={onUndone} />
    </ScreenScroll>
  );
}
