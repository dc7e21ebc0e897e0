import { articleSchema, FORMAT_VERSION, idField, teamsOfLeague } from '@rinkday/domain';
import { z } from 'zod';
import { readDoc, readQuery, requireThat, reviseDoc } from '../core/index.js';
import { replacePicture } from '../media/index.js';
import { requireOrganizer } from './guards.js';
import { notifyOfLeague } from './notifyOfLeague.js';

async function eraseArticle(context, { id, imageKey }) {
  await context.db.doc(`articles/${id}`).delete();
  await replacePicture(context, imageKey, null);
}

export async function eraseNewsOf(context, leagueId) {
  const news = context.db.collection('articles').where('leagueId', '==', leagueId);
  for (const article of await readQuery(news.select('imageKey'))) await eraseArticle(context, article);
}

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
      await replacePicture(context, before?.imageKey, fields.imageKey);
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
      const article = await readDoc(context.db.doc(`articles/${articleId}`));
      if (!article) return;
      requireThat(article.leagueId === leagueId);
      await eraseArticle(context, article);
    },
  },
};
