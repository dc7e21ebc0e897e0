import { articleSchema, FORMAT_VERSION, idField, teamsOfLeague } from '@rinkday/domain';
import { z } from 'zod';
import { readDoc, requireThat, reviseDoc } from '../core/index.js';
import { requireOrganizer } from './guards.js';
import { notifyOfLeague } from './notifyOfLeague.js';

export const articleActions = {
  saveArticle: {
    schema: articleSchema,
    async run(context, { articleId, ...fields }) {
      const { db, now } = context;
      requireOrganizer(context, fields.leagueId);
      const { before } = await reviseDoc(db.doc(`articles/${articleId}`), (existing) => {
        requireThat(!existing || existing.leagueId === fields.leagueId);
        // An edit keeps the article's place in the news.
        const publishedAt = existing?.publishedAt ?? (fields.published ? now : null);
        return { ...fields, format: FORMAT_VERSION, publishedAt, updatedAt: now };
      });
      if (fields.published && !before?.publishedAt) {
        const league = await readDoc(db.doc(`leagues/${fields.leagueId}`));
        await notifyOfLeague(context, league, {
          kind: 'articlePublished',
          key: [articleId],
          words: { title: fields.title },
          teamIds: teamsOfLeague(league).map(({ id }) => id),
          refId: articleId,
          link: `/articles/${articleId}`,
        });
      }
      return { articleId };
    },
  },

  deleteArticle: {
    schema: z.object({ leagueId: idField, articleId: idField }),
    async run(context, { leagueId, articleId }) {
      requireOrganizer(context, leagueId);
      const ref = context.db.doc(`articles/${articleId}`);
      const article = await readDoc(ref);
      requireThat(!article || article.leagueId === leagueId);
      await ref.delete();
    },
  },
};
