import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import type { DecisionOverrides, StatementPlan } from '@/core/imports/statement/plan';
import type { RowDecision, StatementMapping, StatementPreview } from '@/core/imports/statement/protocol';
import { EmptyState, FloatingButton, MonthList, Screen, SegmentedControl } from '@/src/components/ui';
import type { ImportDraft } from '@/src/hooks/useImports';
import { useStatementPlan } from '@/src/hooks/useStatementImport';
import { PlannedRowItem } from './PlannedRowItem';
import { StatementSummary } from './StatementSummary';

export type TitleProps = Pick<ComponentProps<typeof Screen>, 'title' | 'subtitle' | 'actions'>;

interface StatementReviewProps {
  titleProps: TitleProps;
  account: Account;
  draft: ImportDraft<StatementPreview>;
  overrides: DecisionOverrides;
  onOverride: (rowId: string, decision: RowDecision) => void;
  onApply: (mapping: StatementMapping) => Promise<void>;
  onConfirm: (plan: StatementPlan) => void;
}

/** Every new row of a statement as it will be saved. */
export function StatementReview({
  titleProps,
  account,
  draft,
  overrides,
  onOverride,
  onApply,
  onConfirm,
}: StatementReviewProps): ReactNode {
  const { t } = useTranslation('imports');
  const [filter, setFilter] = useState<'all' | 'suggested'>('all');
  const plan = useStatementPlan(account, draft.preview, overrides);
  const suggestedRows = plan.rows.filter(({ match, opposite }) => match ?? opposite);
  const importCount = plan.addedCount + plan.matchedCount;
  const emptyReason = plan.importedRows.length > 0 ? 'allImported' : 'noRows';

  return (
    <Screen
      {...titleProps}
      floatingAction={
        importCount > 0 && (
          <FloatingButton
            icon="checkmark"
            label={t('statement.submit', { count: importCount })}
            onPress={() => onConfirm(plan)}
          />
        )
      }
    >
      <MonthList
        items={filter === 'suggested' && suggestedRows.length > 0 ? suggestedRows : plan.rows}
        renderRow={(row) => (
          <PlannedRowItem row={row} account={account} onChange={(decision) => onOverride(row.id, decision)} />
        )}
        header={
          <>
            <StatementSummary account={account} draft={draft} plan={plan} onApply={onApply} />
            {suggestedRows.length > 0 && (
              <SegmentedControl
                label={t('statement.filter.label')}
                value={filter}
                onChange={setFilter}
                options={[
                  { value: 'all', label: t('statement.filter.all') },
                  { value: 'suggested', label: t('statement.filter.suggested', { count: suggestedRows.length }) },
                ]}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="documents-outline"
            title={t(`statement.${emptyReason}.title`)}
            message={t(`statement.${emptyReason}.message`)}
          />
        }
      />
    </Screen>
  );
}
