import { clipCaptionSchema, mayChangeClip } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useRosters, useTeams } from '@features/teams';
import { QueryScreen } from '@shared/components';
import { combineQueries } from '@shared/data';
import { FormScreen, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { useSession } from '@shared/session';
import { CaptionFields } from '../../components/CaptionFields.jsx';
import { useEditClip } from '../../services/clipMutations.js';
import { useClip } from '../../services/clipQueries.js';

function CaptionForm({ clip: { id: clipId, minute, playerIds }, teams, rosters }) {
  const { t } = useTranslation('clips');
  const form = useSchemaForm({
    schema: clipCaptionSchema,
    defaultValues: { clipId, minute, playerIds },
    onSubmit: useEditClip().run,
    onDone: useGoBack(),
  });
  return (
    <FormScreen form={form} title={t('edit')} glow={teams.map((team) => team.colorPrimary)}>
      <CaptionFields form={form} teams={teams} rosters={rosters} taggedIds={playerIds} />
    </FormScreen>
  );
}

export function EditClipScreen({ route }) {
  const { t } = useTranslation('clips');
  const { uid, access } = useSession();
  const clipQuery = useClip(route.params.clipId);
  const teamIds = clipQuery.data?.teamIds ?? [];
  const mayChange = Boolean(clipQuery.data) && mayChangeClip(uid, access, clipQuery.data);
  return (
    <QueryScreen
      title={t('edit')}
      query={combineQueries([clipQuery, useTeams(teamIds), useRosters(teamIds)])}
      isAllowed={mayChange || clipQuery.data === undefined}
    >
      {([clip, teams, rosters]) => <CaptionForm clip={clip} teams={teams} rosters={rosters} />}
    </QueryScreen>
  );
}
