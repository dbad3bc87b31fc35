import { z } from 'zod';
import { daySchema } from '../calendar/days';
import { defineCollection, idSchema, instantSchema, ownedFields } from '../documents/collection';
import { defineCall } from '../documents/contract';
import { categorySchema } from '../garment/vocabulary';
import { LIMITS } from '../limits';

const suggestionSchema = z.object({
  category: categorySchema,
  description: z.string(),
  /** How many outfits it would make with what is owned. */
  newOutfits: z.int(),
});
export type MissingSuggestion = z.infer<typeof suggestionSchema>;

const answerSchema = z.object({
  text: z.string(),
  ownedItemIds: z.array(z.string()),
  missingSuggestions: z.array(suggestionSchema),
  /** Set where the pieces are to be worn together. */
  outfit: z
    .object({
      name: z.string(),
      /** The owned pieces, and any wished-for piece that they were chosen to go with. */
      itemIds: z.array(z.string()),
      /** The day that was asked about. */
      date: daySchema.nullable(),
    })
    .nullable(),
  /** What the user might say next. */
  replies: z.array(z.string()),
});
export type StylistAnswer = z.infer<typeof answerSchema>;

export function wordsAlone(text: string, replies: string[] = []): StylistAnswer {
  return { text, ownedItemIds: [], missingSuggestions: [], outfit: null, replies };
}

const messageSchema = answerSchema.extend({
  ...ownedFields,
  role: z.enum(['user', 'stylist']),
  /** The piece that the user picked to have styled. */
  garmentId: idSchema.nullable(),
  /** The message that this one answers. */
  questionId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type StylistMessage = z.infer<typeof messageSchema>;
export const stylistMessages = defineCollection('stylistMessages', messageSchema);

export const stylistRequestSchema = z
  .string()
  .trim()
  .min(1, 'The request is empty.')
  .max(LIMITS.messageCharacters, `A request holds up to ${LIMITS.messageCharacters} characters.`);

const questionSchema = z.strictObject({
  requestId: idSchema,
  text: stylistRequestSchema,
  garmentId: idSchema.optional(),
});
export type StylistQuestion = z.infer<typeof questionSchema>;

/** Returns the question and its answer. The caller chooses the question's id, so a retry asks once. */
export const stylistCall = defineCall(
  'stylist',
  questionSchema,
  z.tuple([messageSchema, messageSchema]),
);

export const clearStylistChatCall = defineCall('clearStylistChat', z.strictObject({}), z.null());
