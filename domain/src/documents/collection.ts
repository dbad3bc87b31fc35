import { z } from 'zod';

export type StoredFields = Record<string, unknown>;

/** Turns a document of one version into the next. */
export type Migration = (stored: StoredFields) => StoredFields;

export interface Collection<Doc> {
  name: string;
  schema: z.ZodType<Doc>;
  /** The format that new documents are written in. */
  version: number;
  /** True where `updatedAt` is a `stampSchema`: every write then sets it by Firestore's clock. */
  stamped: boolean;
  /** The only way in: migrates a stored document to the current format and validates it. */
  read: (stored: StoredFields) => Doc;
  /** The fields to store for a whole document. */
  write: (document: Doc) => StoredFields;
}

export const idSchema = z.uuid();

/** Milliseconds since 1970, so that a document survives the phone's JSON cache unchanged. */
export const instantSchema = z.number();

const timestampSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(({ seconds, nanoseconds }) => seconds * 1000 + Math.floor(nanoseconds / 1e6));

/** An instant that Firestore's own clock wrote, read as milliseconds like any other. */
export const stampSchema = z.union([instantSchema, timestampSchema]);

/** What every document that belongs to an account carries. */
export const ownedFields = { id: idSchema, profileId: idSchema };

const versionSchema = z.int().min(1);

/**
 * To change a format, change its schema and append a migration: the first takes version 1 to 2.
 * Partial updates leave `version` alone, so a migration must keep fields that are already new.
 */
export function defineCollection<Doc extends object>(
  name: string,
  schema: z.ZodType<Doc>,
  migrations: Migration[] = [],
): Collection<Doc> {
  const version = migrations.length + 1;
  return {
    name,
    schema,
    version,
    stamped: schema instanceof z.ZodObject && schema.shape.updatedAt === stampSchema,
    read: stored => {
      const pending = migrations.slice(versionSchema.parse(stored.version) - 1);
      return schema.parse(pending.reduce((fields, migrate) => migrate(fields), stored));
    },
    write: document => ({ ...document, version }),
  };
}
