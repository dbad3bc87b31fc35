import {
  partRange,
  Refusal,
  UPLOAD_POLICIES,
  uploadDocumentId,
  type UploadPart,
  uploads,
} from '@hemline/domain';
import { adapters, find, limitRate, requireConsent, requireProfile, table } from '../platform';
import { eraseUpload, partPath, requireUpload } from './uploads';

export async function receivePart(
  profileId: string,
  { uploadId, kind, bytes, part }: UploadPart,
  body: Uint8Array,
): Promise<void> {
  const policy = UPLOAD_POLICIES[kind];
  if (bytes > policy.maxBytes) {
    throw new Refusal(policy.tooLarge, `The file is over ${policy.maxBytes / 1024 ** 2} MB.`);
  }
  const { start, end } = partRange(bytes, part);
  if (body.length !== end - start) {
    throw new Refusal('invalid_request', `Part ${part} should have ${end - start} bytes.`);
  }

  const key = { profileId, uploadId };
  const id = uploadDocumentId(key);
  const requireWelcome = async () => {
    const profile = await requireProfile(profileId);
    if (policy.needsConsent) requireConsent(profile);
  };
  const [known] = await Promise.all([find(uploads, id), requireWelcome()]);
  if (known && (known.kind !== kind || known.bytes !== bytes || known.heldBy.length > 0)) {
    throw new Refusal('invalid_request', 'That upload id belongs to another file.');
  }
  await limitRate(profileId, 'uploadPart');
  if (!known) {
    const expiresAt = Date.now() + policy.keptMinutes * 60_000;
    await table(uploads)
      .doc(id)
      .set({ ...key, id, kind, bytes, heldBy: [], expiresAt });
  }
  await adapters.mediaStore.put(partPath(key, part), body);

  try {
    // Consent, the account or the upload may have ended while the part was being stored.
    await Promise.all([requireWelcome(), requireUpload(key, kind)]);
  } catch (error) {
    await eraseUpload(key);
    throw error;
  }
}
