import { useMemo } from 'react';
import type { Project } from '@/core/business/records';
import { getProjectReport, type ProjectReport } from '@/core/business/report';
import { createReportCsv } from '@/core/business/reportCsv';
import { CSV_MIME_TYPE } from '@/core/exports/csv';
import { shareFile } from '@/src/services/files';
import { getToday } from '@/src/utils/format';
import { useRecordView } from './useRecordView';
import { useUserRuntime } from './useRuntime';
import { showErrorToast } from './useToast';

export function useProjectReport(project: Project): ProjectReport {
  const view = useRecordView('task', 'businessExpense', 'membership');
  return useMemo(() => getProjectReport(view, project), [view, project]);
}

/** Returns a function that shares a project's report as a CSV file. `currency` is that of the project's team. */
export function useReportExport(): (project: Project, currency: string) => Promise<void> {
  const { replica } = useUserRuntime();
  return (project, currency) => {
    const content = createReportCsv(getProjectReport(replica.database.view, project), currency);
    return shareFile({ fileName: `${project.name} ${getToday()}.csv`, mime: CSV_MIME_TYPE, content }).catch(
      showErrorToast
    );
  };
}
