import partition from 'lodash/partition';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountTypeSchema, type Account } from '@/core/accounts/records';
import { LinkButton, RowGroup, Section } from '@/src/components/ui';
import { useAccounts, useAccountValues } from '@/src/hooks/useAccounts';
import { AccountRow } from './AccountRow';

function AccountRows({ accounts }: { accounts: readonly Account[] }): ReactNode {
  return (
    <RowGroup>
      {accounts.map((account) => (
        <AccountRow key={account.id} account={account} />
      ))}
    </RowGroup>
  );
}

/** Always lists the archived accounts that hold or owe money. The empty ones are shown on request. */
function ArchivedSection({ accounts }: { accounts: readonly Account[] }): ReactNode {
  const { t } = useTranslation('accounts');
  const [showsEmpty, setShowsEmpty] = useState(false);
  const getAccountValue = useAccountValues();
  const [emptyAccounts, fundedAccounts] = partition(accounts, (account) => {
    const { balance, holdingsValue } = getAccountValue(account);
    return balance === 0 && holdingsValue === 0;
  });
  const listedAccounts = showsEmpty ? [...fundedAccounts, ...emptyAccounts] : fundedAccounts;
  const toggleLabel = showsEmpty
    ? t('archivedSection.hideEmpty')
    : t('archivedSection.showEmpty', { count: emptyAccounts.length });
  return (
    <Section
      title={t('archivedSection.title')}
      trailing={
        emptyAccounts.length > 0 && <LinkButton label={toggleLabel} onPress={() => setShowsEmpty(!showsEmpty)} />
      }
    >
      {listedAccounts.length > 0 && <AccountRows accounts={listedAccounts} />}
    </Section>
  );
}

/** The user's accounts in one section per type. */
export function AccountList(): ReactNode {
  const { t } = useTranslation('accounts');
  const [archivedAccounts, activeAccounts] = partition(useAccounts(), 'archived');
  return (
    <>
      {accountTypeSchema.options.map((type) => {
        const accountsOfType = activeAccounts.filter((account) => account.type === type);
        return (
          accountsOfType.length > 0 && (
            <Section key={type} title={t(`typeSections.${type}`)}>
              <AccountRows accounts={accountsOfType} />
            </Section>
          )
        );
      })}
      {archivedAccounts.length > 0 && <ArchivedSection accounts={archivedAccounts} />}
    </>
  );
}
