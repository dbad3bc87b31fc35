import { MAX_VIDEO_SECONDS } from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { discardScan, startScan } from '@/queries/scans';
import { requireOnline } from '@/services/connection';
import { Failure, failureOf } from '@/services/failure';
import { newTransfer, type Transfer } from '@/services/media/upload';
import type { PictureSource } from '@/services/pictures/pick';
import { pickVideo, type Video } from '@/services/video/pickVideo';

/** A video that the server has not yet taken on. */
interface Attempt {
  video: Video;
  transfer: Transfer;
  sending: Promise<void>;
}

/** Waits for the part on its way, which would otherwise land after the rest had been deleted. */
async function abandon({ video, transfer, sending }: Attempt): Promise<void> {
  transfer.cancelled = true;
  await sending.catch(() => undefined);
  video.discard();
  // With no connection, the server deletes the parts by itself when they expire.
  await discardScan(transfer.uploadId).catch(() => undefined);
}

/** Films or picks a video and sends it. A retry carries on from the part that failed. */
export function useVideoUpload() {
  const attempt = useRef<Attempt>(null);
  const [sent, setSent] = useState(0);
  const giveUp = () => {
    if (attempt.current) void abandon(attempt.current);
    attempt.current = null;
  };
  useEffect(() => giveUp, []);

  const upload = useMutation({
    mutationFn: async ({ video, transfer }: Omit<Attempt, 'sending'>) => {
      const sending = startScan({ bytes: video.bytes, onProgress: setSent }, transfer);
      attempt.current = { video, transfer, sending };
      await sending;
      if (!transfer.cancelled) attempt.current = null;
      video.discard();
    },
    onError: (error, { transfer }) => {
      // The server deletes a video that it refuses.
      if (!['offline', 'unavailable'].includes(failureOf(error).kind)) transfer.partsSent = 0;
    },
  });
  const cancel = () => {
    giveUp();
    upload.reset();
    setSent(0);
  };
  const picking = useMutation({
    mutationFn: async (source: PictureSource) => {
      requireOnline();
      const video = await pickVideo(source);
      if (!video) return;
      cancel();
      if ((video.seconds ?? 0) <= MAX_VIDEO_SECONDS) {
        upload.mutate({ video, transfer: newTransfer() });
        return;
      }
      video.discard();
      throw new Failure('video_too_long');
    },
  });

  const { variables: last, error } = upload;
  return {
    start: (source: PictureSource) => picking.mutate(source),
    /** The share of the video uploaded, or null while none is on its way. */
    sent: upload.isPending ? sent : null,
    error: picking.error ?? error,
    retry: error && failureOf(error).temporary ? () => upload.mutate(last) : undefined,
    cancel,
  };
}
