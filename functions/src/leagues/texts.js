import { createTexts } from '../core/index.js';

export const t = createTexts({
  teamJoinedLeague: '{{team}} joined {{league}}',
  teamLeftLeague: '{{team}} no longer play in {{league}}',
  organizerJoined: '{{league}} has a new co-organizer',
  schedulePublished: '{{league}} published games of {{season}}. They are in your calendar.',
  playoffsPublished: '{{league}} published the playoffs of {{season}}',
  seriesWon: '{{team}} won the series against {{opponent}}',
  championNamed: '{{team}} are the {{season}} champions of {{league}}',
  rulingNeeded: 'A correction changed a series in {{league}} after the next round began. Decide what stands.',
  articlePublished: 'News from {{league}}: {{title}}',
});
