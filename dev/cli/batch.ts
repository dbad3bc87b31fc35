import { Refusal } from '@hemline/domain';
import { z } from 'zod';
import { parseJson, readText } from './files';
import { report, runVerb } from './job';
import { defineVerb } from './verb';

const jobSchema = z.array(
  z.json().transform(word => (typeof word === 'string' ? word : JSON.stringify(word))),
);

function wordsOf(line: string, number: number): string[] {
  const words = jobSchema.safeParse(parseJson(line, `Line ${number}`)).data;
  if (words) return words;
  const message = `Line ${number} is not a list of arguments, such as ["check", "photo.jpg"].`;
  throw new Refusal('invalid_request', message);
}

export const batch = defineVerb({
  usage: 'batch JOBS.jsonl',
  operands: z.tuple([z.string()]),
  options: {},
  async run([jobs]) {
    for (const [index, line] of (await readText(jobs)).split(/\r\n?|\n/).entries()) {
      if (line.trim()) await report(() => runVerb(wordsOf(line, index + 1)));
    }
  },
});
