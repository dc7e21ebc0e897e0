import { FIRST_FACE_OFF, gameTimeOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Notice, Segments } from '@shared/components';
import { goalieIdsOf } from '../../utils/players.js';
import { JerseyGrid } from './JerseyGrid.jsx';

export function ShooterFields({ bench, playerIds, draft, onChange }) {
  return (
    <JerseyGrid
      bench={bench}
      playerIds={[...playerIds, draft.playerId]}
      markOf={(id) => id === draft.playerId}
      onPick={(id) => onChange({ playerId: id === draft.playerId ? null : id })}
    />
  );
}

export function AttemptFields(props) {
  const { t } = useTranslation('games');
  const options = [
    { value: true, label: t('kind.goal') },
    { value: false, label: t('shootout.miss') },
  ];
  return (
    <>
      <ShooterFields {...props} />
      <Segments
        label={t('kind.shootoutAttempt')}
        options={options}
        value={props.draft.scored}
        onChange={(scored) => props.onChange({ scored })}
      />
    </>
  );
}

export function GoalieFields({ match: { summary }, bench, draft, onChange }) {
  const { t } = useTranslation('games');
  const isFirst = summary.inNet[bench.side] === undefined && draft.playerId !== null;
  return (
    <>
      <JerseyGrid
        bench={bench}
        playerIds={[...goalieIdsOf(summary, bench), draft.playerId]}
        markOf={(id) => id === draft.playerId}
        nobody={{ label: t('goal.emptyNet'), icon: 'account-off-outline' }}
        onPick={(playerId) => onChange({ playerId })}
      />
      {isFirst && gameTimeOf(summary.rules, draft) > 0 && (
        <Notice
          text={t('entry.noStarter')}
          action={{ label: t('entry.fromStart'), onPress: () => onChange(FIRST_FACE_OFF) }}
        />
      )}
    </>
  );
}
