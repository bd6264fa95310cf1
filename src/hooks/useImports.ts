import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import orderBy from 'lodash/orderBy';
import { useMemo, useState } from 'react';
import { Refusal } from '@/core/commands/refusal';
import type { UndoResult } from '@/core/imports/importRecord';
import type { FileImport } from '@/core/imports/records';
import { LIMITS } from '@/core/limits';
import type { RequestOptions } from '@/src/services/apiClient';
import { appendFile, pickDocument, type PickedFile } from '@/src/services/files';
import { createId } from '@/src/utils/createId';
import { useUserId } from './useCurrentUser';
import { useOnlineCall } from './useOnlineCall';
import { useRecord, useRecordView } from './useRecordView';
import { useUserRuntime } from './useRuntime';
import { describeError } from './useToast';

const IMPORT_TIMEOUT_MS = 120_000;
const BYTES_PER_MEGABYTE = 1024 * 1024;
// Phones report CSV files under many types, so any file can be picked and the server names what is wrong with it.
const PICKER_TYPES = ['*/*'];

/** A file that has been read but not saved. */
export interface ImportDraft<Preview> {
  /** Stays the same for every attempt to save this file, which makes the request safe to repeat. */
  importId: string;
  file: PickedFile;
  preview: Preview;
}

export interface FilePreview<Preview> {
  draft: ImportDraft<Preview> | undefined;
  isReading: boolean;
  /** Why the last picked file could not be read. */
  errorMessage: string | undefined;
  pickFile: () => Promise<void>;
  /** Reads the draft's file again. Rejects, and keeps the draft, if that fails. */
  applyMapping: (mapping: object) => Promise<void>;
  discardDraft: () => void;
}

interface PreviewOptions {
  query?: RequestOptions['query'];
  /** Sent with each newly picked file. */
  initialMapping?: object | null;
}

export function useFilePreview<Preview>(
  path: string,
  { query, initialMapping }: PreviewOptions = {}
): FilePreview<Preview> {
  const { api } = useUserRuntime();
  const [draft, setDraft] = useState<ImportDraft<Preview>>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutateAsync: readFile, isPending } = useMutation({
    async mutationFn({ file, mapping }: { file: PickedFile; mapping: object | null | undefined }): Promise<Preview> {
      if (file.sizeBytes > LIMITS.importBytes) {
        throw new Refusal(413, t('imports:fileTooLarge', { megabytes: LIMITS.importBytes / BYTES_PER_MEGABYTE }));
      }
      const body = new FormData();
      if (mapping) body.append('mapping', JSON.stringify(mapping));
      await appendFile(body, file);
      return api.requestJson<Preview>(path, { body, query, timeoutMs: IMPORT_TIMEOUT_MS });
    },
  });

  async function pickAndReadFile(): Promise<void> {
    const file = await pickDocument({ types: PICKER_TYPES });
    if (!file) return;
    setDraft(undefined);
    setErrorMessage(undefined);
    setDraft({ importId: createId(), file, preview: await readFile({ file, mapping: initialMapping }) });
  }

  return {
    draft,
    isReading: isPending,
    errorMessage,
    pickFile: () => pickAndReadFile().catch((error: unknown) => setErrorMessage(describeError(error))),
    async applyMapping(mapping) {
      if (draft) setDraft({ ...draft, preview: await readFile({ file: draft.file, mapping }) });
    },
    discardDraft: () => setDraft(undefined),
  };
}

export type CommitStage = 'saving' | 'syncing';

export interface ImportCommit<Input> {
  /** Undefined while no request is running. */
  stage: CommitStage | undefined;
  /** Also set if the reply was lost and the import arrived by sync. */
  savedImport: FileImport | undefined;
  commitImport: (input: Input) => Promise<FileImport>;
}

export function useImportCommit<Input>(path: string, importId: string): ImportCommit<Input> {
  const [stage, setStage] = useState<CommitStage>('saving');
  const pulledImport = useRecord('import', importId);
  const { mutateAsync, isPending, data } = useOnlineCall(async (api, body: Input) => {
    const fileImport = await api.requestJson<FileImport>(path, { body, timeoutMs: IMPORT_TIMEOUT_MS });
    setStage('syncing');
    return fileImport;
  });
  return { stage: isPending ? stage : undefined, savedImport: pulledImport ?? data, commitImport: mutateAsync };
}

export function useImportUndo(): { undoImport: (id: string) => Promise<UndoResult>; isUndoing: boolean } {
  const { mutateAsync, isPending } = useOnlineCall((api, id: string) =>
    api.requestJson<UndoResult>('/imports/undo', { body: { id }, timeoutMs: IMPORT_TIMEOUT_MS })
  );
  return { undoImport: mutateAsync, isUndoing: isPending };
}

/** The imports that can be undone, newest first: an account's statements, or Splitwise groups if `accountId` is null. */
export function useImportHistory(accountId: string | null): FileImport[] {
  const imports = useRecordView('import').list('import', 'userId', useUserId());
  return useMemo(
    () =>
      orderBy(
        imports.filter((fileImport) => fileImport.undoneAt === null && fileImport.accountId === accountId),
        'createdAt',
        'desc'
      ),
    [imports, accountId]
  );
}
