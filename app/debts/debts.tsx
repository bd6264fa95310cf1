import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { debtDirectionSchema, type DebtDirection } from '@/core/debts/records';
import { DebtRow } from '@/src/components/debts/DebtRow';
import { NewDebtSheet } from '@/src/components/debts/DebtSheets';
import {
  EmptyState,
  FloatingButton,
  RowGroup,
  Screen,
  ScreenList,
  SegmentedControl,
  showOverlay,
  Stack,
} from '@/src/components/ui';
import { useDebtList } from '@/src/hooks/useDebtList';

export function DebtsScreen(): ReactNode {
  const { t } = useTranslation('debts');
  const debtsByDirection = { lent: useDebtList('lent'), borrowed: useDebtList('borrowed') };
  const [chosenDirection, setChosenDirection] = useState<DebtDirection>();
  const hasOnlyBorrowed = debtsByDirection.lent.length === 0 && debtsByDirection.borrowed.length > 0;
  const direction = chosenDirection ?? (hasOnlyBorrowed ? 'borrowed' : 'lent');
  const debts = debtsByDirection[direction];
  const openDebtSheet = (): Promise<void> => showOverlay(<NewDebtSheet direction={direction} />);
  return (
    <Screen
      title={t('title')}
      tabs={
        <SegmentedControl
          label={t('directionLabel')}
          options={debtDirectionSchema.options.map((value) => ({ value, label: t(`directions.${value}`) }))}
          value={direction}
          onChange={setChosenDirection}
        />
      }
      floatingAction={debts.length > 0 && <FloatingButton label={t('newDebt')} onPress={openDebtSheet} />}
    >
      <ScreenList
        items={debts}
        renderItem={(debt) => (
          <Stack paddingY="xs">
            <RowGroup>
              <DebtRow debt={debt} />
            </RowGroup>
          </Stack>
        )}
        emptyState={
          <EmptyState
            icon="document-text-outline"
            title={t(`empty.${direction}`)}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: openDebtSheet }}
          />
        }
      />
    </Screen>
  );
}
