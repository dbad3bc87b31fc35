import {
  dayOf,
  deleteAccountCall,
  exportAccountCall,
  type ExportBookmark,
  reportProblemCall,
} from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { strToU8 } from 'fflate';
import { deviceDetails } from '../services/device';
import { type ArchiveEntry, shareAsZip } from '../services/export/archive';
import { failureOf } from '../services/failure';
import { call } from '../services/firebase/call';
import { requestMedia } from '../services/media/request';
import { currentProfileId } from './cache/account';
import { amendProfile } from './profile';

/** A file may be deleted between being listed and being read. */
export function nullIfGone(error: unknown): null {
  if (failureOf(error).kind === 'not_found') return null;
  throw error;
}

async function serverEntries(): Promise<ArchiveEntry[]> {
  const records: Record<string, unknown[]> = {};
  let files: string[];
  let after: ExportBookmark | null = null;
  do {
    const request: { after: ExportBookmark | null } = { after };
    const page = await call(exportAccountCall, request);
    for (const [name, documents] of Object.entries(page.records)) {
      (records[name] ??= []).push(...documents);
    }
    ({ files, next: after } = page);
  } while (after);

  return [
    ...Object.entries(records).map(([name, documents]) => ({
      name: `records/${name}.json`,
      read: () => strToU8(JSON.stringify(documents, null, 1)),
    })),
    ...files.map(path => ({
      name: `files/${path}`,
      read: () => requestMedia({ method: 'GET', query: { path } }).catch(nullIfGone),
    })),
  ];
}

export function useExportAccount(onProgress: (share: number) => void) {
  return useMutation({
    mutationFn: async (fromPhone: ArchiveEntry[]) => {
      onProgress(0);
      const entries = [...(await serverEntries()), ...fromPhone];
      await shareAsZip(`hemline-${dayOf(new Date())}`, entries, onProgress);
    },
  });
}

/** The phone forgets an account when it sees its profile closing, whoever closed it. */
export function useDeleteAccount() {
  return useMutation({
    mutationFn: async () => {
      const profileId = currentProfileId();
      await call(deleteAccountCall, {});
      amendProfile(profileId, { closing: true });
    },
  });
}

export function useReportProblem() {
  return useMutation({
    mutationFn: (report: { requestId: string; text: string }) =>
      call(reportProblemCall, { ...report, device: deviceDetails() }),
  });
}
