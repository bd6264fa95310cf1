import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import { ImportStart } from '@/src/components/imports/ImportStart';
import { StatementImport } from '@/src/components/imports/statement/StatementImport';
import type { TitleProps } from '@/src/components/imports/statement/StatementReview';
import { MissingRecordScreen, Screen } from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useRecord } from '@/src/hooks/useRecordView';
import { useStatementPreview } from '@/src/hooks/useStatementImport';

function AccountStatementImport({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('imports');
  const filePreview = useStatementPreview(account);
  const { draft, pickFile } = filePreview;
  const titleProps: TitleProps = {
    title: t('statement.title'),
    subtitle: account.name,
    actions: [draft && { icon: 'folder-open-outline', label: t('chooseOtherFile'), onPress: pickFile }],
  };
  return draft ? (
    <StatementImport
      key={draft.importId}
      titleProps={titleProps}
      account={account}
      draft={draft}
      filePreview={filePreview}
    />
  ) : (
    <Screen {...titleProps}>
      <ImportStart
        title={t('statement.introTitle')}
        message={t('statement.introMessage')}
        filePreview={filePreview}
        accountId={account.id}
      />
    </Screen>
  );
}

export function StatementImportScreen({ route }: ScreenProps<'StatementImport'>): ReactNode {
  const { t } = useTranslation('imports');
  const account = useRecord('account', route.params.accountId);
  return account ? <AccountStatementImport account={account} /> : <MissingRecordScreen title={t('statement.title')} />;
}
