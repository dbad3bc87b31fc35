import { findLink, type Product, type ScreenshotReading } from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchProduct, readScreenshot } from '@/queries/shop';
import { requireOnline } from '@/services/connection';
import { Failure } from '@/services/failure';
import { discardCopy } from '@/services/pictures/files';
import { pickPicture } from '@/services/pictures/pick';
import { type PreparedPicture, preparePicture } from '@/services/pictures/prepare';

/** The link is kept where the screenshot stands in for a page that could not be read. */
export type ScreenshotFinding = ScreenshotReading & {
  screenshot: PreparedPicture;
  productUrl: string | null;
};

type Source = { link: string } | { screenshot: PreparedPicture; link: string | null };

/** Finds a product from shared text or from a screenshot, one at a time. */
export function useFinding() {
  const [sent, setSent] = useState(0);
  const finding = useMutation({
    mutationFn: async (source: Source): Promise<Product | ScreenshotFinding> => {
      if (!('screenshot' in source)) return fetchProduct(source.link);
      const { screenshot, link: productUrl } = source;
      setSent(0);
      const reading = await readScreenshot({ bytes: screenshot.bytes, onProgress: setSent });
      return { ...reading, screenshot, productUrl };
    },
  });
  const choosing = useMutation({
    mutationFn: async ({ from, text }: { from: 'link' | 'screenshot'; text: string }) => {
      finding.reset();
      // Only the link leaves the phone, whatever else was on the clipboard.
      const link = findLink(text);
      if (from === 'link') {
        if (link === null) throw new Failure('no_link');
        finding.mutate({ link });
        return;
      }
      requireOnline();
      const raw = await pickPicture('gallery');
      if (raw) finding.mutate({ link, screenshot: await preparePicture(raw, 'garment') });
    },
  });

  const source = finding.variables;
  const uri = source && 'screenshot' in source ? source.screenshot.uri : undefined;
  useEffect(() => (uri === undefined ? undefined : () => discardCopy(uri)), [uri]);

  return {
    start: choosing.mutate,
    pending: finding.isPending ? { link: source?.link ?? '', uri, sent } : undefined,
    found: finding.data,
    error: choosing.error ?? finding.error,
    cancel: finding.reset,
  };
}
