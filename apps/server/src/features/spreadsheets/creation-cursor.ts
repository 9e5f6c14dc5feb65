import { idSchema, instantSchema } from '@mall/core/contract/fields';
import { z } from 'zod';

export const creationCursorSchema = z.tuple([instantSchema, idSchema]);
