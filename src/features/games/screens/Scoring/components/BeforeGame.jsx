import { useNavigation } from '@react-navigation/native';
import { dayOf, DRESSED_LIMIT, FIRST_FACE_OFF, forBothSides, SIDES } from '@rinkday/domain';
import { compact, union } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JerseyGrid } from '@features/games/components/entry/JerseyGrid.jsx';
import { describeRules } from '@features/games/components/rules/GameRulesField.jsx';
import { glowOf } from '@features/games/components/Scoreboard.jsx';
import { SyncNotices } from '@features/games/components/SyncNotices.jsx';
import { useBriefWait } from '@features/games/hooks/useBriefWait.js';
import { useExpectedPlayers } from '@features/games/hooks/useExpectedPlayers.js';
import { useRecorder } from '@features/games/hooks/useRecorder.js';
import { playerLabel, playerOf } from '@features/games/utils/players.js';
import { briefName } from '@features/games/utils/wording.js';
import {
  Button,
  Crest,
  ListRow,
  Notice,
  RowGroup,
  ScreenFrame,
  ScrollBody,
  Section,
  Segments,
  Sheet,
  Spinner,
  Text,
} from '@shared/components';
import { useNow } from '@shared/hooks';
import { formatDay } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { DressedGrid } from './DressedGrid.jsx';
import { RulesSheet } from './SetUpSheets.jsx';

const setUpEntries = ({ teamId }, { playerIds, goalieId }) =>
  compact([
    { kind: 'dressed', teamId, playerIds },
    goalieId && { kind: 'goalieChange', teamId, playerId: goalieId, ...FIRST_FACE_OFF },
  ]);

export function BeforeGame({ match }) {
  const { t } = useTranslation('games');
  const { game, benches } = match;
  const navigation = useNavigation();
  const record = useRecorder(game.id);
  const expected = {
    home: useExpectedPlayers(game.id, benches.home),
    away: useExpectedPlayers(game.id, benches.away),
  };
  const isWaiting = useBriefWait(SIDES.some((each) => expected[each].isLoading));
  const [chosen, setChosen] = useState({});
  const [agreedRules, setAgreedRules] = useState(null);
  const [side, setSide] = useState('home');
  const [openSheet, setOpenSheet] = useState(null);
  const teams = forBothSides((each) => ({ ...expected[each], ...chosen[each] }));
  const rules = agreedRules ?? game.rules;
  const overfull = SIDES.find((each) => teams[each].playerIds.length > DRESSED_LIMIT);
  const isEarly = dayOf(useNow(), game.timeZone) < dayOf(game.start, game.timeZone);
  const close = () => setOpenSheet(null);

  function dress(playerIds) {
    const { goalieId } = teams[side];
    setChosen({ ...chosen, [side]: { playerIds, goalieId: playerIds.includes(goalieId) ? goalieId : null } });
  }

  function putInNet(goalieId) {
    setChosen({
      ...chosen,
      [openSheet]: { goalieId, playerIds: union(teams[openSheet].playerIds, [goalieId]) },
    });
    close();
  }

  const start = () =>
    record([
      ...SIDES.flatMap((each) => setUpEntries(benches[each], teams[each])),
      { kind: 'gameStart', rules },
    ]);

  const frame = { title: t('setUp.title'), glow: glowOf(benches), syncsOffline: true };
  if (isWaiting) {
    return (
      <ScreenFrame {...frame}>
        <Spinner />
      </ScreenFrame>
    );
  }

  const footer = overfull ? (
    <Notice
      tone="danger"
      text={t('problem.tooManyDressed', { team: benches[overfull].team.name, limit: DRESSED_LIMIT })}
    />
  ) : (
    <Button label={t('setUp.start')} onPress={start} />
  );

  return (
    <ScreenFrame {...frame} footer={footer}>
      <ScrollBody>
        <SyncNotices match={match} />
        {isEarly && (
          <Notice tone="warning" text={t('setUp.early', { day: formatDay(game.start, game.timeZone) })} />
        )}
        <Section title={t('setUp.dressed')}>
          <Segments
            label={t('setUp.team')}
            options={SIDES.map((value) => ({
              value,
              label: joinFacts(t(`side.${value}`), briefName(benches[value].team)),
            }))}
            value={side}
            onChange={setSide}
          />
          <Text variant="caption" tone="muted">
            {t(`setUp.source.${teams[side].source}`, { count: teams[side].playerIds.length })}
          </Text>
          <DressedGrid bench={benches[side]} playerIds={teams[side].playerIds} onChange={dress} />
        </Section>
        <Section title={t('setUp.goalies')}>
          <RowGroup>
            {SIDES.map((each) => (
              <ListRow
                key={each}
                leading={<Crest team={benches[each].team} />}
                title={
                  teams[each].goalieId
                    ? playerLabel(playerOf(benches[each], teams[each].goalieId))
                    : t('setUp.chooseGoalie')
                }
                subtitle={benches[each].team.name}
                onPress={() => setOpenSheet(each)}
              />
            ))}
          </RowGroup>
        </Section>
        <RowGroup>
          <ListRow
            icon="timer-outline"
            title={t('rules.title')}
            subtitle={describeRules(rules)}
            onPress={game.leagueId ? undefined : () => setOpenSheet('rules')}
          />
          <ListRow
            icon="scoreboard-outline"
            title={t('result.only')}
            onPress={() => navigation.navigate('GameResult', { gameId: game.id })}
          />
        </RowGroup>
      </ScrollBody>
      {openSheet === 'rules' && <RulesSheet rules={rules} onSave={setAgreedRules} onClose={close} />}
      {SIDES.includes(openSheet) && (
        <Sheet title={t('setUp.goalieFor', { team: benches[openSheet].team.name })} onClose={close}>
          <JerseyGrid
            bench={benches[openSheet]}
            playerIds={teams[openSheet].playerIds}
            markOf={(id) => id === teams[openSheet].goalieId}
            onPick={putInNet}
          />
        </Sheet>
      )}
    </ScreenFrame>
  );
}
