import { createTexts } from '../core/index.js';

export const t = createTexts({
  teamJoinedLeague: '{{team}} joined {{league}}',
  teamLeftLeague: '{{team}} no longer play in {{league}}',
  organizerJoined: '{{league}} has a new co-organizer',
  schedulePublished: '{{league}} published games of {{season}}. They are in your calendar.',
  playoffsPublished: '{{league}} published the playoffs of {{season}}',
  scheduleWithdrawn:
    '{{league}} took back the coming games of {{season}}. They are off until a new schedule is published.',
  stageOver: 'A stage of {{season}} in {{league}} has all its results. Plan the next one.',
  seedsOutdated:
    'The standings of {{season}} in {{league}} changed after the draw. Reseed, or keep the draw.',
  timeNeeded: 'A game of {{season}} in {{league}} needs a new time',
  playoffsReseeded: '{{league}} reseeded the playoffs of {{season}} to match the standings',
  stageReseeded: '{{league}} changed who plays whom in {{season}} to match the standings',
  seriesWon: '{{team}} won the series against {{opponent}}',
  championNamed: '{{team}} are the {{season}} champions of {{league}}',
  rulingNeeded: 'A correction changed a series in {{league}} after the next round began. Decide what stands.',
  articlePublished: 'News from {{league}}: {{title}}',
});
