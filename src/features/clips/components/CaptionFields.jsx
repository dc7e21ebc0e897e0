import { numberedName } from '@rinkday/domain';
import { compact, union } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '@shared/forms';

/** A clip's minute and its players. One who has left since being tagged is still offered, to be untagged. */
export function CaptionFields({ form, teams, rosters, taggedIds = [] }) {
  const { t } = useTranslation('clips');
  const offeredOf = ({ active, byId }) =>
    union(
      active.filter((spot) => spot.plays),
      compact(taggedIds.map((id) => byId[id])),
    );
  return (
    <>
      <TextField
        form={form}
        name="minute"
        label={t('form.minute')}
        hint={t('form.minuteHint')}
        keyboardType="numbers-and-punctuation"
      />
      {teams.map((team, side) => (
        <ChoiceField
          key={team.id}
          form={form}
          name="playerIds"
          multiple
          optional
          label={t('form.players', { team: team.name })}
          options={offeredOf(rosters[side]).map((spot) => ({
            value: spot.id,
            label: numberedName(spot),
          }))}
        />
      ))}
    </>
  );
}
