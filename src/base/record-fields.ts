import { z } from "zod";

/** Ids are opaque text. They name storage keys, but never files or markup. */
export const idSchema = z.string().min(1).max(200);

export const instantSchema = z.iso.datetime({ offset: true });

/** For records whose time of change may be absent, which any dated copy then outranks. */
export const updatedAtSchema = instantSchema.default("1970-01-01T00:00:00.000Z");

export const MAX_NAME_LENGTH = 200;

export const nameSchema = z.string().max(MAX_NAME_LENGTH);
