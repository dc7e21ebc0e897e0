import { clipSchema, clipTeamIds } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { CaptionFields } from '@features/clips/components/CaptionFields.jsx';
import { useClipUpload } from '@features/clips/hooks/useClipUpload.js';
import { Text, UploadProgress } from '@shared/components';
import { showToast } from '@shared/feedback';
import { ChoiceField, FormScreen, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { useSession } from '@shared/session';
import { VideoField } from './VideoField.jsx';

export function ClipForm({ game, teams, rosters, minute = '', playerIds = [] }) {
  const { t } = useTranslation('clips');
  const goBack = useGoBack();
  const upload = useClipUpload(game);
  const ownTeamIds = clipTeamIds(useSession().access, game);
  const form = useSchemaForm({
    schema: clipSchema,
    defaultValues: { video: null, teamId: ownTeamIds[0], minute, playerIds },
    onSubmit: upload.save,
    onDone() {
      showToast(t('form.added'));
      goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('add')}
      glow={teams.map((team) => team.colorPrimary)}
      submitLabel={t(form.failure ? 'action.retry' : 'form.submit')}
      status={
        upload.progress !== null && <UploadProgress progress={upload.progress} onCancel={upload.cancel} />
      }
    >
      <VideoField form={form} name="video" />
      {ownTeamIds.length > 1 && (
        <ChoiceField
          form={form}
          name="teamId"
          label={t('form.team')}
          options={teams.map((team) => ({ value: team.id, label: team.name }))}
        />
      )}
      <CaptionFields form={form} teams={teams} rosters={rosters} taggedIds={playerIds} />
      <Text variant="caption" tone="muted">
        {t(game.leagueId ? 'form.leagueAudience' : 'form.audience')}
      </Text>
    </FormScreen>
  );
}
