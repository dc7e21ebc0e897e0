import { useNavigation } from '@react-navigation/native';
import { countedEvents, SIDES, standingEntries } from '@rinkday/domain';
import { isEqual } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { momentNow, stoppingClock } from '@features/games/hooks/useGameClock.js';
import { flipClock, useClockDirection } from '@features/games/store/useClockDirection.js';
import { OptionsSheet } from '@shared/components';
import { askToConfirm, showToast } from '@shared/feedback';
import { DressedSheet, RulesSheet } from './SetUpSheets.jsx';

/** `sheet` is the one that is open: 'options', 'rules', or the side whose players are being dressed. */
export function DeskMenu({ match, record, sheet, onSheet }) {
  const { t } = useTranslation('games');
  const { game, log, summary, benches } = match;
  const navigation = useNavigation();
  const { countsDown } = useClockDirection();
  const close = () => onSheet(null);
  const opens = (screen) => () => navigation.navigate(screen, { gameId: game.id });

  function changeRules(rules) {
    if (isEqual(rules, summary.rules)) return;
    const [startId = null] =
      [...standingEntries(countedEvents(log))].findLast(([, { kind }]) => kind === 'gameStart') ?? [];
    record([{ kind: 'gameStart', rules, replaces: startId }]);
  }

  async function finishNow() {
    const isLevel = summary.score.home === summary.score.away;
    if (summary.needsWinner && isLevel) return showToast(t('problem.needsWinner'));
    const question = {
      title: t('step.finishNowTitle'),
      text: t(
        isLevel && !summary.rules.tiesAllowed && !summary.shootout
          ? 'step.finishNowTied'
          : 'step.finishNowText',
      ),
      confirmLabel: t('step.finish'),
    };
    if (await askToConfirm(question))
      record([...stoppingClock(summary), { kind: 'gameEnd', ...momentNow(summary) }]);
  }

  if (sheet === 'rules')
    return <RulesSheet rules={summary.rules} period={summary.period} onSave={changeRules} onClose={close} />;
  if (sheet !== 'options') return <DressedSheet match={match} side={sheet} record={record} onClose={close} />;
  return (
    <OptionsSheet
      title={t('scoring.title')}
      onClose={close}
      options={[
        { label: t('entries.open'), icon: 'playlist-edit', onPress: opens('GameEntries') },
        ...SIDES.map((side) => ({
          label: t('setUp.dressedFor', { team: benches[side].team.name }),
          icon: 'tshirt-crew-outline',
          onPress: () => onSheet(side),
        })),
        {
          label: t(countsDown ? 'clock.countUp' : 'clock.countDown'),
          icon: 'swap-vertical',
          onPress: flipClock,
        },
        !game.leagueId && {
          label: t('rules.title'),
          icon: 'timer-outline',
          onPress: () => onSheet('rules'),
        },
        { label: t('result.only'), icon: 'scoreboard-outline', onPress: opens('GameResult') },
        !summary.shootout?.winner && {
          label: t('step.finishNow'),
          icon: 'flag-checkered',
          onPress: finishNow,
        },
      ]}
    />
  );
}
