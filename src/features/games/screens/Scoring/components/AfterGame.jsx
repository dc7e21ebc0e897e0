import { useNavigation } from '@react-navigation/native';
import { countedEvents, reopening, SIDES } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTable } from '@features/games/components/FigureTable.jsx';
import { useRecorder } from '@features/games/hooks/useRecorder.js';
import { isUnsent, useQueuedItems } from '@features/games/store/scoringQueue.js';
import { periodTable } from '@features/games/utils/tables.js';
import { describeState } from '@features/games/utils/wording.js';
import { Button, Card, ListRow, Notice, RowGroup, Text } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { ScoringFrame } from './ScoringFrame.jsx';
import { DressedSheet } from './SetUpSheets.jsx';

export function AfterGame({ match }) {
  const { t } = useTranslation('games');
  const { game, log, summary, benches } = match;
  const navigation = useNavigation();
  const record = useRecorder(game.id);
  const unsent = useQueuedItems(game.id).filter(isUnsent).length;
  const [dressing, setDressing] = useState(null);
  const params = { gameId: game.id };

  async function reopen() {
    const question = {
      title: t('after.reopenTitle'),
      text: t('after.reopenText'),
      confirmLabel: t('after.reopen'),
    };
    if (await askToConfirm(question)) record(reopening(countedEvents(log)));
  }

  return (
    <ScoringFrame
      match={match}
      footer={<Button label={t('match.open')} onPress={() => navigation.popTo('Match', params)} />}
    >
      <Text variant="heading" role="heading" centered>
        {describeState(summary)}
      </Text>
      {unsent > 0 ? (
        <Notice icon="cloud-upload-outline" text={t('sync.keptHere', { count: unsent })} />
      ) : (
        <Notice tone="good" text={t('sync.allSent')} />
      )}
      {!summary.scoreOnly && (
        <Card>
          <FigureTable label={t('match.byPeriod')} table={periodTable(match)} strongColumn={-1} />
        </Card>
      )}
      <RowGroup>
        {!summary.scoreOnly && (
          <ListRow
            icon="playlist-edit"
            title={t('entries.open')}
            onPress={() => navigation.navigate('GameEntries', params)}
          />
        )}
        {!summary.scoreOnly &&
          SIDES.map((side) => (
            <ListRow
              key={side}
              icon="tshirt-crew-outline"
              title={t('setUp.dressedFor', { team: benches[side].team.name })}
              onPress={() => setDressing(side)}
            />
          ))}
        <ListRow
          icon="scoreboard-outline"
          title={t('result.change')}
          onPress={() => navigation.navigate('GameResult', params)}
        />
        <ListRow icon="restart" title={t('after.reopen')} trailing={null} onPress={reopen} />
      </RowGroup>
      {dressing && (
        <DressedSheet match={match} side={dressing} record={record} onClose={() => setDressing(null)} />
      )}
    </ScoringFrame>
  );
}
