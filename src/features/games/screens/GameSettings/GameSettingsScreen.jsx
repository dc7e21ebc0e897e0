import { gameSettingsSchema, setsGameRules } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@shared/components';
import { FormScreen, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { useSession } from '@shared/session';
import { GameRulesField } from '../../components/rules/GameRulesField.jsx';
import { useSetGameRules } from '../../services/gameMutations.js';
import { useGame } from '../../services/gameQueries.js';

function SettingsForm({ game }) {
  const { t } = useTranslation('games');
  const form = useSchemaForm({
    schema: gameSettingsSchema,
    defaultValues: { gameId: game.id, rules: game.rules },
    onSubmit: useSetGameRules().run,
    onDone: useGoBack(),
  });
  return (
    <FormScreen form={form} title={t('rules.title')}>
      <GameRulesField form={form} name="rules" label={t('rules.presets')} startsOpen />
    </FormScreen>
  );
}

export function GameSettingsScreen({ route }) {
  const { t } = useTranslation('games');
  const { access } = useSession();
  const query = useGame(route.params.gameId);
  return (
    <QueryScreen
      title={t('rules.title')}
      query={query}
      isAllowed={!query.data || setsGameRules(access, query.data)}
    >
      {(game) => <SettingsForm game={game} />}
    </QueryScreen>
  );
}
