import { z } from 'zod';
import { idField, problem, Refusal } from '../common/index.js';
import { isGranted, isMember } from '../teams/index.js';

export const CLIP_LIMITS = { seconds: 60, megabytes: 200, players: 10 };

export function requireClipFits({ durationSec, size }) {
  const { seconds, megabytes } = CLIP_LIMITS;
  if (durationSec > seconds)
    throw new Refusal('clips:refusal.tooLong', { params: { durationSec, limit: seconds } });
  if (size > megabytes * 1024 * 1024)
    throw new Refusal('refusal.fileTooLarge', { params: { limit: `${megabytes} MB` } });
}

const TYPED_MINUTE = /^(\d{1,3})(?:\s*[:.,']\s*([0-5]\d)|\s*(?:['’.]|min\.?|st|nd|rd|th))?$/i;

/** Time elapsed in the whole game, as "34" or "34:12". */
const gameMinuteField = z
  .string()
  .trim()
  .regex(TYPED_MINUTE, problem('clips:problem.minute'))
  .transform((typed) => {
    const [, minutes, seconds] = TYPED_MINUTE.exec(typed);
    return seconds ? `${Number(minutes)}:${seconds}` : String(Number(minutes));
  });

const captionFields = {
  minute: gameMinuteField,
  playerIds: z.array(idField).max(CLIP_LIMITS.players, problem('clips:problem.players', CLIP_LIMITS)),
};

export const clipSchema = z.object({
  video: z.object(
    { uri: z.string(), mimeType: z.string(), durationSec: z.int() },
    problem('clips:problem.video'),
  ),
  teamId: idField,
  ...captionFields,
});

export const clipCaptionSchema = z.object({ clipId: idField, ...captionFields });

function secondsInto({ minute }) {
  const [minutes, seconds = 0] = minute.split(':').map(Number);
  return minutes * 60 + seconds;
}

export const byGameMinute = (a, b) => secondsInto(a) - secondsInto(b);

export const teamAudience = (teamId) => `team~${teamId}`;
export const leagueAudience = (leagueId) => `league~${leagueId}`;

/** The audiences that an account is in. An external player is in none. */
export const audiencesOf = (access) => [
  ...access.memberTeamIds.map(teamAudience),
  ...access.leagueIds.map(leagueAudience),
];

/** The game's teams for which the account may add a clip. */
export const clipTeamIds = (access, game) =>
  game.teamIds.filter((teamId) => isMember(access, teamId) && !access.teams[teamId].archived);

export const mayChangeClip = (uid, access, clip) =>
  clip.uploaderId === uid || isGranted(access, clip.teamId, 'manageTeam');
