import { debounce } from 'es-toolkit/function';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTeam } from '@features/teams';
import { Crest, IconButton, ListRow, RowGroup } from '@shared/components';
import { FieldShell, SegmentField, TextField } from '@shared/forms';
import { useOpponentSearch } from '@features/events/services/eventQueries.js';
import { zoneNameOf } from '@features/events/utils/eventTime.js';

const TYPING_PAUSE_MS = 300;

function OpponentSearch({ form, teamId, onChoose }) {
  const { t } = useTranslation('events');
  const [text, setText] = useState('');
  const [search] = useState(() => debounce(setText, TYPING_PAUSE_MS));
  const { data: teams = [] } = useOpponentSearch(teamId, text);
  return (
    <>
      <TextField
        form={form}
        name="opponentName"
        label={t('form.opponent')}
        hint={t('form.opponentHint')}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={search}
      />
      {teams.length > 0 && (
        <RowGroup>
          {teams.map((team) => (
            <ListRow
              key={team.id}
              leading={<Crest team={team} />}
              title={team.name}
              subtitle={t('form.onRinkday', { zone: zoneNameOf(team) })}
              onPress={() => onChoose(team)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

/** The opponent is just a name, unless one of the teams that the name finds is chosen. */
export function OpponentFields({ form }) {
  const { t } = useTranslation('events');
  const [teamId, opponentTeamId] = useWatch({ control: form.control, name: ['teamId', 'opponentTeamId'] });
  const { data: opponent } = useTeam(opponentTeamId);
  const label = t('form.opponent');

  function choose({ id = null, name = '' }) {
    form.setValue('opponentTeamId', id, { shouldDirty: true });
    form.setValue('opponentName', name, { shouldValidate: Boolean(id) });
  }

  return (
    <>
      {opponentTeamId ? (
        <FieldShell label={label} hint={t('form.requestHint')}>
          <RowGroup>
            <ListRow
              leading={<Crest team={opponent} />}
              title={form.getValues('opponentName')}
              actions={
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('action.clear', { label })}
                  onPress={() => choose({})}
                />
              }
            />
          </RowGroup>
        </FieldShell>
      ) : (
        <OpponentSearch form={form} teamId={teamId} onChoose={choose} />
      )}
      <SegmentField
        form={form}
        name="isHome"
        label={t('form.side')}
        options={[
          { value: true, label: t('side.home') },
          { value: false, label: t('side.away') },
        ]}
      />
    </>
  );
}
