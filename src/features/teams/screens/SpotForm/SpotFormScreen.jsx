import {
  jerseyClashes,
  jerseyField,
  newSpot,
  POSITIONS,
  ROLES,
  spotSchema,
  unclaimedSpotSchema,
} from '@rinkday/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, QueryScreen } from '@shared/components';
import { showToast } from '@shared/feedback';
import { ChoiceField, FormScreen, SegmentField, SwitchField, TextField, useSchemaForm } from '@shared/forms';
import { useGoBack, useNewId } from '@shared/hooks';
import { TeamGate } from '../../components/TeamGate.jsx';
import { useAddSpot, useUpdateSpot } from '../../services/teamMutations.js';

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

function SpotForm({ team, roster, spot, title, onSubmit, onDone }) {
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
        hint={t('spot.rolesHint')}
        options={ROLES.map((value) => ({ value, label: t(`role.${value}`) }))}
      />
      <SwitchField form={form} name="plays" label={t('spot.plays')} hint={t('spot.playsHint')} />
    </FormScreen>
  );
}

export function SpotFormScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('teams');
  const addSpot = useAddSpot();
  const updateSpot = useUpdateSpot();
  const goBack = useGoBack();
  const newSpotId = useNewId();
  const title = t(params.spotId ? 'spot.editTitle' : 'roster.add');

  function offerAnother(_result, { typedName }) {
    goBack();
    showToast(t('spot.added', { name: typedName }), {
      label: t('spot.addAnother'),
      onPress: () => navigation.navigate('AddSpot', params),
    });
  }

  return (
    <TeamGate teamId={params.teamId} permission="manageTeam" title={title}>
      {(team, roster) =>
        params.spotId ? (
          <QueryScreen title={title} query={{ data: roster.byId[params.spotId] ?? null }}>
            {(spot) => (
              <SpotForm
                {...{ team, roster, spot }}
                title={spot.name}
                onSubmit={updateSpot.run}
                onDone={goBack}
              />
            )}
          </QueryScreen>
        ) : (
          <SpotForm
            {...{ team, roster, title }}
            spot={newSpot({ id: newSpotId })}
            onSubmit={addSpot.run}
            onDone={offerAnother}
          />
        )
      }
    </TeamGate>
  );
}
