import { z } from 'zod';

/** Files by path. On the phone it holds the offline copy of pictures. */
export interface MediaStore {
  /** Replaces any file at the path. A reader sees the whole file or none of it. */
  put(path: string, bytes: Uint8Array): Promise<void>;
  /** An address that this device can load, or null where there is no such file. */
  getUrl(path: string): Promise<string | null>;
  /** Succeeds where there is no such file. */
  delete(path: string): Promise<void>;
  /** Deletes every file below a folder. `a/b` covers `a/b/c` and not `a/bc`. */
  deleteFolder(folder: string): Promise<void>;
}

export interface ServerMediaStore extends MediaStore {
  /** Null where there is no such file. */
  read(path: string): Promise<Uint8Array | null>;
  /** The path of every file below a folder, sorted. */
  list(folder: string): Promise<string[]>;
}

/** No segment starts with a dot, so a path cannot climb out of its folder. */
export const mediaPathSchema = z
  .string()
  .max(300)
  .regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/);

/** Every file lives below its owner's id. A file that a document names is never rewritten. */
export function mediaPath(profileId: string, ...segments: string[]): string {
  return [profileId, ...segments].join('/');
}

export function isOwnPath(profileId: string, path: string): boolean {
  return mediaPathSchema.safeParse(path).success && path.startsWith(`${profileId}/`);
}
