import {
  choosesSheet,
  coachedTeamIds,
  extendLog,
  gameNeedsWinner,
  gameResultSchema,
  gameSettingsSchema,
  idField,
  isOpenForScoring,
  lastOnSheet,
  organizesGame,
  Refusal,
  setsGameRules,
  sheetOpening,
} from '@rinkday/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { readDoc, requireDoc, requireFound, requireThat, reviseDoc } from '../core/index.js';
import { announceResult, changeLog } from './gameLog.js';
import { notifyOfGame } from './notifyOfGame.js';

const ofGame = (fields) => z.object({ gameId: idField, ...fields });
const gameRef = ({ db }, gameId) => db.doc(`games/${gameId}`);

function requireOpen(game) {
  if (!isOpenForScoring(game)) throw new Refusal(`games:refusal.${game.locked ? 'locked' : 'cancelled'}`);
}

/** Enters a final score or a forfeit, on a sheet of its own that goes on from whatever was scored. */
async function enterResult(context, { gameId, resultId, ...result }) {
  const log = await changeLog(context, { gameId, changeId: resultId }, (current, game) => {
    requireThat(organizesGame(context.access, game));
    if (lastOnSheet(current, resultId)) return null;
    requireOpen(game);
    if (result.home === result.away && gameNeedsWinner(game)) {
      throw new Refusal('games:problem.needsWinner', { field: 'away' });
    }
    const place = (seq) => ({
      clientId: `${resultId}-${seq}`,
      sheetId: resultId,
      seq,
      recorderId: context.uid,
    });
    const events = [...sheetOpening(current), { kind: 'result', ...result }];
    return extendLog(
      current,
      events.map((event, seq) => ({ ...event, ...place(seq) })),
    );
  });
  if (log.unannounced) await announceResult(context, gameId);
}

export const gameActions = {
  enterResult: {
    schema: gameResultSchema.safeExtend({ gameId: idField, resultId: idField.max(60) }),
    run: enterResult,
  },

  setLocked: {
    schema: ofGame({ locked: z.boolean() }),
    async run(context, { gameId, locked }) {
      await reviseDoc(gameRef(context, gameId), (game) => {
        requireThat(organizesGame(context.access, requireFound(game)));
        if (locked && game.state !== 'final') throw new Refusal('games:refusal.notFinal');
        return { locked };
      });
    },
  },

  setRules: {
    schema: gameSettingsSchema,
    async run(context, { gameId, rules }) {
      await reviseDoc(gameRef(context, gameId), (game) => {
        requireThat(setsGameRules(context.access, requireFound(game)));
        if (game.state !== 'scheduled') throw new Refusal('games:refusal.begun');
        return { rules };
      });
    },
  },

  setScorekeeper: {
    schema: ofGame({ userId: idField, keepsScore: z.boolean() }),
    async run(context, { gameId, userId, keepsScore }) {
      const game = await requireDoc(gameRef(context, gameId));
      const teamIds = coachedTeamIds(context.access, game);
      requireThat(teamIds.length > 0);
      const theirTeamIds = (await readDoc(context.db.doc(`access/${userId}`)))?.memberTeamIds ?? [];
      if (!teamIds.some((teamId) => theirTeamIds.includes(teamId)))
        throw new Refusal('games:refusal.notAMember');
      if (keepsScore) requireOpen(game);
      const scorekeeperIds = keepsScore ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId);
      await gameRef(context, gameId).update({ scorekeeperIds });
      if (keepsScore) await notifyOfGame(context, game, { kind: 'scorekeeperNamed', userIds: [userId] });
    },
  },

  chooseSheet: {
    schema: ofGame({ sheetId: idField }),
    async run(context, { gameId, sheetId }) {
      const game = await requireDoc(gameRef(context, gameId));
      requireThat(choosesSheet(context.access, game));
      requireOpen(game);
      const log = await changeLog(context, { gameId, changeId: sheetId }, (current) => {
        requireFound(lastOnSheet(current, sheetId));
        return { ...current, activeSheetId: sheetId };
      });
      await notifyOfGame(context, game, { kind: 'sheetChosen', about: sheetId, userIds: log.recorderIds });
      if (log.unannounced) await announceResult(context, gameId);
    },
  },
};
