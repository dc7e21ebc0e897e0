import { formerNamesake, newSpot } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@shared/components';
import { askToChoose, showToast } from '@shared/feedback';
import { useGoBack, useNewId } from '@shared/hooks';
import { TeamGate } from '../../components/TeamGate.jsx';
import { useAddSpot, useRestoreSpot, useUpdateSpot } from '../../services/teamMutations.js';
import { SpotForm } from './components/SpotForm.jsx';

export function AddSpotScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('teams');
  const addSpot = useAddSpot();
  const restoreSpot = useRestoreSpot();
  const goBack = useGoBack();
  const spot = newSpot({ id: useNewId() });
  const title = t('roster.add');

  async function add(roster, fields) {
    const former = formerNamesake(Object.values(roster.byId), fields.typedName);
    if (!former) return addSpot.run(fields);
    const choice = await askToChoose({
      title: t('spot.returnTitle', { name: former.name }),
      text: t('spot.returnText'),
      choices: ['restore', 'addNew'].map((value) => ({ value, label: t(`spot.${value}`) })),
    });
    if (choice === 'restore') return restoreSpot.run({ ...fields, spotId: former.id });
    return choice === 'addNew' && addSpot.run(fields);
  }

  function offerAnother(_result, { typedName }) {
    goBack();
    showToast(t('spot.added', { name: typedName }), {
      label: t('spot.addAnother'),
      onPress: () => navigation.navigate('AddSpot', params),
    });
  }

  return (
    <TeamGate teamId={params.teamId} permission="manageTeam" title={title}>
      {(team, roster) => (
        <SpotForm
          {...{ team, roster, spot, title }}
          onSubmit={(fields) => add(roster, fields)}
          onDone={offerAnother}
        />
      )}
    </TeamGate>
  );
}

export function EditSpotScreen({ route: { params } }) {
  const { t } = useTranslation('teams');
  const { run } = useUpdateSpot();
  const goBack = useGoBack();
  const title = t('spot.editTitle');
  return (
    <TeamGate teamId={params.teamId} permission="manageTeam" title={title}>
      {(team, roster) => (
        <QueryScreen title={title} query={{ data: roster.byId[params.spotId] ?? null }}>
          {(spot) => (
            <SpotForm {...{ team, roster, spot }} title={spot.name} onSubmit={run} onDone={goBack} />
          )}
        </QueryScreen>
      )}
    </TeamGate>
  );
}
