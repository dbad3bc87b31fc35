import { z } from 'zod';

/** Each of these blocks saving a reference photo. */
export const photoFailureSchema = z.enum([
  'no_person',
  'several_people',
  'cropped_legs',
  'cropped_head',
  'cropped_side',
  'too_far',
  'side_view',
  'back_view',
  'not_standing',
  'too_dark',
  'too_bright',
  'backlit',
]);
export type PhotoFailure = z.infer<typeof photoFailureSchema>;

/** These make renders worse but never block. */
export const photoAdviceSchema = z.enum(['bulky_clothes', 'hair_over_shoulders', 'hands_on_body']);
export type PhotoAdvice = z.infer<typeof photoAdviceSchema>;

export const photoVerdictSchema = z.object({
  passed: z.boolean(),
  failures: z.array(photoFailureSchema),
  advice: z.array(photoAdviceSchema),
});
export type PhotoVerdict = z.infer<typeof photoVerdictSchema>;
