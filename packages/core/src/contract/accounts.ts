import { z } from 'zod';
import { idSchema, levelSchema, roleSchema } from './fields.ts';

const sessionUserSchema = z
  .object({ id: idSchema, name: z.string(), role: roleSchema, level: levelSchema })
  .meta({ id: 'SessionUser' });

export const sessionSchema = z.object({ user: sessionUserSchema.nullable() });
