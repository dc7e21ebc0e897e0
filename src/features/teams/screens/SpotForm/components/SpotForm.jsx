import {
  jerseyClashes,
  jerseyField,
  POSITIONS,
  ROLES,
  spotSchema,
  unclaimedSpotSchema,
} from '@rinkday/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@shared/components';
import { ChoiceField, FormScreen, SegmentField, SwitchField, TextField, useSchemaForm } from '@shared/forms';

function JerseyClash({ control, roster, spotId }) {
  const { t } = useTranslation('teams');
  const jersey = jerseyField.safeParse(useWatch({ control, name: 'jersey' })).data ?? null;
  const names = jerseyClashes(roster.active, { id: spotId, jersey }).map((spot) => spot.name);
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      text={t('spot.jerseyTaken', { names: names.join(', '), count: names.length, jersey })}
    />
  );
}

export function SpotForm({ team, roster, spot, title, onSubmit, onDone }) {
  const { t } = useTranslation('teams');
  const form = useSchemaForm({
    schema: spot.userId ? spotSchema : unclaimedSpotSchema,
    defaultValues: {
      ...spot,
      teamId: team.id,
      spotId: spot.id,
      typedName: spot.userId ? null : (spot.name ?? ''),
      jersey: String(spot.jersey ?? ''),
    },
    onSubmit,
    onDone,
  });
  const roles = useWatch({ control: form.control, name: 'roles' });
  const rolesHint = roles.map((role) => `${t(`role.${role}`)}: ${t(`roleHint.${role}`)}`).join('\n');
  return (
    <FormScreen form={form} title={title} glow={[team.colorPrimary]}>
      {!spot.userId && (
        <TextField
          form={form}
          name="typedName"
          label={t('spot.name')}
          hint={t('spot.nameHint')}
          autoCapitalize="words"
        />
      )}
      <TextField form={form} name="jersey" label={t('spot.jersey')} optional inputMode="numeric" />
      <JerseyClash control={form.control} roster={roster} spotId={spot.id} />
      <SegmentField
        form={form}
        name="position"
        label={t('spot.position')}
        options={POSITIONS.map((value) => ({ value, label: t(`position.${value}`) }))}
      />
      <ChoiceField
        multiple
        form={form}
        name="roles"
        label={t('spot.roles')}
        hint={rolesHint || t('spot.rolesHint')}
        options={ROLES.map((value) => ({ value, label: t(`role.${value}`) }))}
      />
      <SwitchField form={form} name="plays" label={t('spot.plays')} hint={t('spot.playsHint')} />
    </FormScreen>
  );
}
