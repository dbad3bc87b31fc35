import type { FailureKind } from '@/services/failure';

/** Each names the cause, then what to do about it. Any of the domain's `LIMITS` can be quoted. */
export const failures = {
  not_a_picture: 'That file isn’t a picture we can read. Choose a JPEG, PNG or WebP.',
  picture_cut_short: 'That picture is damaged or cut short. Save it again, or choose another.',
  picture_too_large:
    'That picture is too large. The limit is {{pictureMegabytes}} MB and {{pictureMegapixels}} megapixels.',
  no_garment: 'We found no garment in that picture. Show one whole piece on a plain background.',
  photo_lost: 'Hemline closed before it had saved this photo. Choose it again.',
  not_a_video: 'That file isn’t a video we can read, or is cut short. Choose an MP4 or MOV.',
  video_too_long:
    'That video is over {{videoSeconds}} seconds. Trim it, or film the rail in parts.',
  video_too_large: 'That video is over {{videoMegabytes}} MB. Film it again at 1080p.',
  empty_rail: 'We found no clothes in that video. Film them from hanger to hem, in good light.',
  scan_failed: 'Something went wrong on our side, and the video has been deleted. Scan again.',
  scan_cap: 'That’s more than a free account can add from one scan. Choose fewer pieces.',
  no_person: 'We couldn’t find you in your photo. Take a new one, from head to feet.',
  unsafe_picture:
    'That picture looks explicit, so we can’t use it. Choose one in everyday clothes.',
  garment_undrawable:
    'We can’t make out this garment’s shape. Adjust its cut-out, or add a photo from the front.',
  render_distorted:
    'The garment came out stretched. Check that the points on its cut-out sit where they should.',
  render_unchanged:
    'The garment didn’t show on your photo. Check its category and the points on its cut-out.',
  render_uncovered:
    'Your own clothes showed around the garment. A photo in close-fitting clothes will fix that.',
  render_failed: 'Something went wrong on our side while drawing. Try again.',
  render_timed_out: 'Drawing took too long, so we stopped. Try again.',
  no_credits: 'You have no credits left. A try-on costs one.',
  account_needed: 'A guest can’t buy or earn credits. Add an e-mail to your account first.',
  receipt_refused:
    'The store didn’t confirm that purchase, so nothing was added. If you were charged, report it from Profile.',
  receipt_used: 'That purchase belongs to another Hemline account. Sign in with that one.',
  store_unavailable: 'We can’t reach the store just now. Try again in a moment.',
  store_refused: 'The store didn’t take the payment. Check your payment method and try again.',
  purchase_pending:
    'Your payment went through, but we couldn’t add it yet. It will be added when you next open Hemline.',
  no_ads: 'There are no videos for this account.',
  ad_cap: 'You’ve watched today’s {{adsPerDay}} videos. There are more tomorrow.',
  ad_unfinished: 'The video ended early, so it earned nothing. Watch it to the end.',
  ad_expired: 'That video was started too long ago. Watch another.',
  ad_unplayable: 'The video didn’t load. Check your connection and try again.',
  batch_full: 'A batch holds {{freeBatchPieces}} pieces, or {{premiumBatchPieces}} with Premium.',
  batch_locked: 'A free account has one batch a week. Premium has one every night.',
  batch_closed: 'That batch closed at 23:00 and can’t be changed. New pieces join the next one.',
  consent_needed: 'We need your permission to process your photo. Try again to give it.',
  garment_changed: 'The garment changed just now. Try again.',
  wardrobe_full: 'Your wardrobe holds its limit of {{garments}} garments. Delete one to make room.',
  no_link: 'There is no web link in that text. Copy the product’s link and paste it again.',
  shop_unreachable:
    'That link didn’t open, or redirected more than {{shopRedirects}} times. A screenshot of the product works as well.',
  shop_blocked:
    'This shop doesn’t let us read its pages. A screenshot of the product works as well.',
  shop_too_slow:
    'The shop took over {{shopSeconds}} seconds to answer. A screenshot of the product works as well.',
  page_too_large:
    'That page is over our limit of {{pageMegabytes}} MB. A screenshot of the product works as well.',
  not_a_product:
    'That page doesn’t show one product. Paste the product’s own link, or use a screenshot.',
  no_chart: 'We found no sizes with a chest, waist, hips or length. Include the chart’s headings.',
  chart_unclear:
    'Some rows have more or fewer numbers than there are headings. Put a semicolon between the cells.',
  chart_too_long: 'A chart holds up to {{sizeChartRows}} sizes. Leave out those far from yours.',
  upload_missing: 'The upload didn’t arrive whole. Try again.',
  not_found: 'That no longer exists. It may have been deleted on another device.',
  too_many_requests: 'That’s too many tries in a short time. Try again later.',
  invalid_request: 'The server wouldn’t accept that. Check what you entered, or update Hemline.',
  signed_out: 'You’ve been signed out. Sign in again to carry on.',
  offline: 'Needs connection. Go online and try again.',
  unavailable: 'We can’t reach Hemline just now. Check your connection and try again.',
  wrong_credentials: 'That e-mail and password don’t match. Check them, or reset your password.',
  email_taken: 'That e-mail already has an account. Sign in with it instead.',
  invalid_email: 'Enter an e-mail address, like name@example.com.',
  weak_password: 'That password is too easy to guess. Choose a longer one.',
  account_disabled: 'This account has been disabled.',
  camera_denied: 'Hemline isn’t allowed to use the camera. Choose from your gallery instead.',
  camera_unavailable: 'The camera isn’t working. Choose from your gallery instead.',
  unknown: 'Something went wrong. Try again.',
} as const satisfies Record<FailureKind, string>;
