import { useMemo } from 'react';
import type { Project } from '@/core/business/records';
import { getProjectReport, type ProjectReport } from '@/core/business/report';
import { createReportCsv } from '@/core/business/reportCsv';
import { shareCsv } from './useExports';
import { useRecordView } from './useRecordView';
import { useUserRuntime } from './useRuntime';

export function useProjectReport(project: Project): ProjectReport {
  const view = useRecordView('task', 'businessExpense', 'membership');
  return useMemo(() => getProjectReport(view, project), [view, project]);
}

/** Returns a function that shares a project's report as a CSV file. `currency` is that of the project's team. */
export function useReportExport(): (project: Project, currency: string) => Promise<void> {
  const { replica } = useUserRuntime();
  return (project, currency) => {
    const content = createReportCsv(getProjectReport(replica.database.view, project), currency);
    return shareCsv(project.name, content);
  };
}
