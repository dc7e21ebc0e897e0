import { DECIDED_IN, gameResultSchema, Refusal, SIDES } from '@rinkday/domain';
import { isEqual } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { Notice } from '@shared/components';
import { FieldPair, FormScreen, SegmentField, SwitchField, TextField, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { glowOf } from '../../components/Scoreboard.jsx';
import { ScorerGate } from '../../components/ScorerGate.jsx';
import { useRecorder } from '../../hooks/useRecorder.js';

function ResultForm({ match: { game, summary, benches } }) {
  const { t } = useTranslation('games');
  const record = useRecorder(game.id);
  const current = {
    ...(summary.state === 'scheduled' ? { home: '', away: '' } : summary.score),
    decidedIn: summary.decidedIn ?? 'regulation',
    forfeit: summary.forfeit,
  };
  const form = useSchemaForm({
    schema: gameResultSchema,
    defaultValues: current,
    async onSubmit(result) {
      // Overruling the plays with their own score would only take a shutout away.
      if (summary.state === 'final' && isEqual(result, current)) return true;
      if (summary.needsWinner && result.home === result.away)
        throw new Refusal('games:problem.needsWinner', { field: 'away' });
      return Boolean(await record([{ kind: 'result', teamId: game.homeTeamId, ...result }]));
    },
    onDone: useGoBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t('result.title')}
      submitLabel={t('result.save')}
      glow={glowOf(benches)}
      syncsOffline
    >
      {summary.plays.length > 0 && <Notice text={t('result.overrules')} />}
      <FieldPair>
        {SIDES.map((side) => (
          <TextField
            key={side}
            form={form}
            name={side}
            label={benches[side].team.name}
            inputMode="numeric"
            selectTextOnFocus
          />
        ))}
      </FieldPair>
      <SegmentField
        form={form}
        name="decidedIn"
        label={t('result.decidedIn')}
        options={DECIDED_IN.map((value) => ({ value, label: t(`result.${value}`) }))}
      />
      <SwitchField form={form} name="forfeit" label={t('state.forfeit')} hint={t('result.forfeitHint')} />
    </FormScreen>
  );
}

export function GameResultScreen({ route }) {
  const { t } = useTranslation('games');
  return (
    <ScorerGate gameId={route.params.gameId} title={t('result.title')}>
      {(match) => <ResultForm match={match} />}
    </ScorerGate>
  );
}
