import { clipSchema, clipTeamIds } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useClipUpload } from '@features/clips/services/clipMutations.js';
import { Text, UploadProgress } from '@shared/components';
import { showToast } from '@shared/feedback';
import { ChoiceField, FormScreen, TextField, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { VideoField } from './VideoField.jsx';

export function ClipForm({ game, teams, rosters, minute = '', playerIds = [] }) {
  const { t } = useTranslation('clips');
  const goBack = useGoBack();
  const upload = useClipUpload(game);
  const ownTeamIds = clipTeamIds(useSession().access, game);
  const form = useSchemaForm({
    schema: clipSchema,
    defaultValues: {
      video: null,
      teamId: ownTeamIds[0],
      minute,
      playerIds: playerIds.filter((id) =>
        rosters.some(({ active }) => active.some((spot) => spot.id === id)),
      ),
    },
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
      <TextField
        form={form}
        name="minute"
        label={t('form.minute')}
        hint={t('form.minuteHint')}
        keyboardType="numbers-and-punctuation"
      />
      {ownTeamIds.length > 1 && (
        <ChoiceField
          form={form}
          name="teamId"
          label={t('form.team')}
          options={teams.map((team) => ({ value: team.id, label: team.name }))}
        />
      )}
      {teams.map((team, side) => (
        <ChoiceField
          key={team.id}
          form={form}
          name="playerIds"
          multiple
          optional
          label={t('form.players', { team: team.name })}
          options={rosters[side].active
            .filter((spot) => spot.plays)
            .map((spot) => ({ value: spot.id, label: joinFacts(spot.jersey?.toString(), spot.name) }))}
        />
      ))}
      <Text variant="caption" tone="muted">
        {t('form.audience')}
      </Text>
    </FormScreen>
  );
}
