import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatementMapping, StatementPreview, StatementQuestion } from '@/core/imports/statement/protocol';
import { Button, Card, EmptyState, RowGroup, ScreenScroll } from '@/src/components/ui';
import { showErrorToast } from '@/src/hooks/useToast';
import { ColumnsRow } from './StatementSummary';

interface QuestionCardProps {
  question: StatementQuestion;
  preview: StatementPreview;
  onApply: (mapping: StatementMapping) => Promise<void>;
}

export function QuestionCard({ question, preview, onApply }: QuestionCardProps): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <ScreenScroll>
      <Card gap="sm">
        <EmptyState icon="help-outline" title={question.message} message={t('statement.questionHint')} />
        {question.options.map(({ value, label }) => (
          <Button
            key={label}
            variant="outline"
            label={label}
            onPress={() => onApply({ ...preview.mapping, [question.field]: value }).catch(showErrorToast)}
          />
        ))}
      </Card>
      <RowGroup>
        <ColumnsRow preview={preview} onApply={onApply} />
      </RowGroup>
    </ScreenScroll>
  );
}
