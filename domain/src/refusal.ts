import { z } from 'zod';

export const refusalCodeSchema = z.enum([
  'not_a_picture',
  'picture_cut_short',
  'picture_too_large',
  'no_garment',
  'not_a_video',
  'video_too_long',
  'video_too_large',
  'empty_rail',
  'scan_failed',
  'scan_cap',
  'no_person',
  'unsafe_picture',
  'garment_undrawable',
  'render_distorted',
  'render_unchanged',
  'render_uncovered',
  'render_failed',
  'render_timed_out',
  'no_credits',
  'account_needed',
  'receipt_refused',
  'receipt_used',
  'no_ads',
  'ad_cap',
  'ad_unfinished',
  'ad_expired',
  'batch_full',
  'batch_locked',
  'batch_closed',
  'consent_needed',
  'garment_changed',
  'wardrobe_full',
  'no_link',
  'shop_unreachable',
  'shop_blocked',
  'shop_too_slow',
  'page_too_large',
  'not_a_product',
  'no_chart',
  'chart_unclear',
  'chart_too_long',
  'upload_missing',
  'not_found',
  'too_many_requests',
  'invalid_request',
  'signed_out',
]);
export type RefusalCode = z.infer<typeof refusalCodeSchema>;

/** An expected "no" with a cause the user can act on. The app words it from the code. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly code: RefusalCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
