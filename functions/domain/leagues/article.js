import { z } from 'zod';
import { idField, lineField, optionalField, paragraphField, storageKeyField } from '../common/index.js';

export const articleSchema = z.object({
  articleId: idField,
  leagueId: idField,
  title: lineField(120),
  body: paragraphField(10_000),
  imageKey: optionalField(storageKeyField),
  published: z.boolean(),
});
