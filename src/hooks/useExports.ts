import { t } from 'i18next';
import { createAccountCsv } from '@/core/exports/accountCsv';
import { CSV_MIME_TYPE } from '@/core/exports/csv';
import { createGroupCsv } from '@/core/exports/groupCsv';
import { shareFile } from '@/src/services/files';
import { getToday } from '@/src/utils/format';
import { useUserRuntime } from './useRuntime';
import { getTeamDetails } from './useTeam';
import { hideToast, showErrorToast, showToast } from './useToast';

// No export rejects: a failure is shown as a toast.

const DATA_EXPORT_TIMEOUT_MS = 120_000;

/** Shares `content` as a file called `name` and today's date. */
export function shareCsv(name: string, content: string): Promise<void> {
  return shareFile({ fileName: `${name} ${getToday()}.csv`, mime: CSV_MIME_TYPE, content }).catch(showErrorToast);
}

export function useGroupExport(teamId: string): () => Promise<void> {
  const { replica, userId } = useUserRuntime();
  return async () => {
    const { view } = replica.database;
    const group = getTeamDetails(view, teamId, userId);
    if (group) await shareCsv(group.team.name, createGroupCsv(view, group));
  };
}

export function useAccountExport(accountId: string): () => Promise<void> {
  const { replica } = useUserRuntime();
  return async () => {
    const { view } = replica.database;
    const account = view.get('account', accountId);
    if (account) await shareCsv(account.name, createAccountCsv(view, account));
  };
}

/** Needs a connection, because a device holds only recent activity and notifications. */
export function useDataExport(): () => Promise<void> {
  const { api, sync } = useUserRuntime();

  async function exportData(): Promise<void> {
    showToast({ message: t('exports:preparing') });
    await sync.syncNow();
    const content = new Uint8Array(await api.requestBytes('/export', { timeoutMs: DATA_EXPORT_TIMEOUT_MS }));
    hideToast();
    await shareFile({ fileName: `${t('common:appName')} ${getToday()}.json`, mime: 'application/json', content });
  }
  return () => exportData().catch(showErrorToast);
}
