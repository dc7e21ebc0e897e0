import { DRESSED_LIMIT, hasCurrentPeriod } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RulesEditor } from '@features/games/components/rules/GameRulesField.jsx';
import { idsOnTeam } from '@features/games/utils/players.js';
import { Button, Notice, Sheet } from '@shared/components';
import { DressedGrid } from './DressedGrid.jsx';

function SavingSheet({ problem, onSave, ...sheet }) {
  const { t } = useTranslation();

  function save() {
    sheet.onClose();
    onSave();
  }

  const footer = problem ? (
    <Notice tone="danger" text={problem} />
  ) : (
    <Button label={t('action.save')} onPress={save} />
  );
  return <Sheet footer={footer} {...sheet} />;
}

export function RulesSheet({ rules: current, period = 1, onSave, onClose }) {
  const { t } = useTranslation('games');
  const [rules, setRules] = useState(current);
  return (
    <SavingSheet
      title={t('rules.title')}
      problem={!hasCurrentPeriod(rules, { rules: current, period }) && t('problem.periodMissing')}
      onSave={() => onSave(rules)}
      onClose={onClose}
    >
      <RulesEditor rules={rules} onChange={setRules} />
    </SavingSheet>
  );
}

export function DressedSheet({ match: { summary, benches }, side, record, onClose }) {
  const { t } = useTranslation('games');
  const bench = benches[side];
  const [playerIds, setPlayerIds] = useState(() => idsOnTeam(summary.players, bench));
  const team = bench.team.name;
  return (
    <SavingSheet
      title={t('setUp.dressedFor', { team })}
      problem={
        playerIds.length > DRESSED_LIMIT && t('problem.tooManyDressed', { team, limit: DRESSED_LIMIT })
      }
      onSave={() => record([{ kind: 'dressed', teamId: bench.teamId, playerIds }])}
      onClose={onClose}
    >
      <DressedGrid bench={bench} playerIds={playerIds} onChange={setPlayerIds} />
    </SavingSheet>
  );
}
