import { checkReferencePhoto } from '@hemline/engine/person';
import { z } from 'zod';
import { readBytes } from '../files';
import { defineVerb } from '../verb';

export const verb = defineVerb({
  usage: 'check PHOTO',
  operands: z.tuple([z.string()]),
  options: {},
  run: async ([photo]) => checkReferencePhoto(await readBytes(photo)),
});
