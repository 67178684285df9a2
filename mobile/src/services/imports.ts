import type { ImportOptions, ImportQuery, ImportResult } from '@parvis/core/api/imports';
import type { ServerEvents, Topic } from '@parvis/core/api/socket';
import type { ImportKind } from '@parvis/core/rules/imports';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../lib/ids';
import type { LocalFile } from '../lib/localFile';
import { useSession } from '../lib/session';
import { type ItemQuery, useApiWriter } from './apiHooks';

/** What HR chose on the preview. */
export type ImportChoices = Omit<ImportOptions, 'preview' | 'importId'>;

export type ImportRequest = { kind: ImportKind; file: LocalFile; choices: ImportChoices };

const importedTopics: Topic[] = ['people', 'company', 'benefits', 'cards', 'rates'];

function toQuery({ mapping = {}, excludedRows = [], ...choices }: ImportChoices): ImportQuery {
  const pairs = Object.entries(mapping).map(([field, index]) => `${field}:${index ?? ''}`);
  return { ...choices, mapping: pairs.join(), excludedRows: excludedRows.join() };
}

export function useImportPreview({ kind, file, choices }: ImportRequest): ItemQuery<ImportResult> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['import-preview', kind, file.id, choices],
    queryFn: () =>
      api.call('POST /imports/:kind', {
        params: { kind },
        query: { ...toQuery(choices), preview: 'true' },
        body: file,
      }),
    placeholderData: keepPreviousData,
    // Each fetch uploads the file again, and the result may hold salaries.
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
}

/** `progress` is a fraction while an import runs, and null otherwise. */
export function useImportRunner(): {
  progress: number | null;
  runImport: (request: ImportRequest) => Promise<ImportResult>;
} {
  const { socket } = useSession();
  const write = useApiWriter(importedTopics);
  const [progress, setProgress] = useState<number | null>(null);

  async function runImport({ kind, file, choices }: ImportRequest): Promise<ImportResult> {
    const importId = createId();
    const handleProgress: ServerEvents['import:progress'] = (event) => {
      if (event.importId === importId) setProgress(event.fraction);
    };
    socket.on('import:progress', handleProgress);
    setProgress(0);
    try {
      return await write('POST /imports/:kind', {
        params: { kind },
        query: { ...toQuery(choices), importId },
        body: file,
      });
    } finally {
      socket.off('import:progress', handleProgress);
      setProgress(null);
    }
  }

  return { progress, runImport };
}
