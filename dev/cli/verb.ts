import { parseArgs } from 'node:util';
import { Refusal } from '@hemline/domain';
import { z } from 'zod';

/** Takes the words after the verb's name. */
export type Verb<Result = object> = (words: string[]) => Promise<Result>;

/** An option that takes no value. */
export const flag = z.boolean().default(false);

interface Definition<Operands, Options extends z.ZodRawShape, Result> {
  usage: string;
  operands: z.ZodType<Operands>;
  options: Options;
  run: (operands: Operands, options: z.output<z.ZodObject<Options>>) => Promise<Result>;
}

export function defineVerb<Operands, Options extends z.ZodRawShape, Result>(
  definition: Definition<Operands, Options, Result>,
): Verb<Result> {
  const misused = (problem: string) =>
    new Refusal('invalid_request', `${problem.replace(/\.$/, '')}. Usage: ${definition.usage}`);

  function split(args: string[]) {
    const options = Object.entries(definition.options).map(
      ([name, schema]) => [name, { type: schema === flag ? 'boolean' : 'string' }] as const,
    );
    try {
      return parseArgs({ args, options: Object.fromEntries(options), allowPositionals: true });
    } catch (error) {
      throw misused((error as Error).message.replace(/\.\s.*/s, ''));
    }
  }

  return async words => {
    const { positionals, values } = split(words);
    const operands = definition.operands.safeParse(positionals);
    if (!operands.success) throw misused('Wrong number of arguments');
    const options = await z.object(definition.options).safeParseAsync(values, {
      error: issue => (issue.input === undefined ? 'Required' : undefined),
    });
    if (options.success) return definition.run(operands.data, options.data);
    const problems = options.error.issues.map(
      issue => `--${issue.path.join(' ')}: ${issue.message}`,
    );
    throw misused(problems.join('; '));
  };
}
