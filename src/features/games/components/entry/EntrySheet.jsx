import { range } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Crest, Sheet, Text } from '@shared/components';
import { showToast } from '@shared/feedback';
import { space } from '@shared/theme';
import { useClockFace } from '../../hooks/useClockFace.js';
import { useRecorder } from '../../hooks/useRecorder.js';
import { goalieIdsOf, idsOnTeam } from '../../utils/players.js';
import { briefName } from '../../utils/wording.js';
import { GoalFields } from './GoalFields.jsx';
import { PenaltyFields } from './PenaltyFields.jsx';
import { AttemptFields, GoalieFields, ShooterFields } from './PlayerFields.jsx';
import { TimeDialog } from './TimeDialog.jsx';

const KINDS = {
  goal: {
    Fields: GoalFields,
    blank: { assist1Id: null, assist2Id: null, strength: null, emptyNet: null, penaltyShot: false },
  },
  penalty: { Fields: PenaltyFields, blank: { penaltyTypeCode: null, severity: 'benchMinor', minutes: 2 } },
  shot: { Fields: ShooterFields, blank: {} },
  goalieChange: { Fields: GoalieFields, blank: {} },
  shootoutAttempt: { Fields: AttemptFields, blank: { scored: false } },
};

// The usual goalie change is a pull, or the return from one.
const likelyPlayerId = (summary, bench, kind) =>
  kind === 'goalieChange' && summary.inNet[bench.side] === null ? goalieIdsOf(summary, bench)[0] : null;

/** Makes an entry from `{ kind, side, period, clock }`, or corrects one that has an `id`. */
export function EntrySheet({ match, entry, asksTime = false, onClose }) {
  const { t } = useTranslation('games');
  const { summary } = match;
  const { kind, id } = entry;
  const { Fields, blank } = KINDS[kind];
  const bench = match.benches[entry.side];
  const record = useRecorder(match.game.id);
  const { face } = useClockFace(summary.rules);
  const [draft, setDraft] = useState(() => ({
    ...blank,
    teamId: bench.teamId,
    playerId: likelyPlayerId(summary, bench, kind),
    ...entry,
  }));
  const [isTiming, setTiming] = useState(asksTime);
  const sheet = useRef(null);
  const isSaving = useRef(false);
  const change = (changes) => setDraft((current) => ({ ...current, ...changes }));
  const title = t('entry.line', { what: t(`kind.${kind}`), who: bench.team.name });

  async function finishWith(event) {
    if (isSaving.current) return null;
    isSaving.current = true;
    const events = await record([event]);
    if (events) sheet.current?.close();
    else isSaving.current = false;
    return events?.at(-1);
  }

  const save = () =>
    finishWith({
      ...pick(draft, ['kind', 'teamId', 'playerId', 'period', 'clock', ...Object.keys(blank)]),
      ...(id && { replaces: id }),
    });

  async function remove() {
    const removal = await finishWith({ kind: 'undo', targetId: id });
    const restore = () => record([{ kind: 'undo', targetId: removal.clientId }]);
    if (removal) showToast(t('entry.removed'), { label: t('entry.restore'), onPress: restore });
  }

  const header = (
    <View style={styles.line}>
      <Crest team={bench.team} />
      <View style={styles.fill}>
        <Text variant="heading" role="heading">
          {t(`kind.${kind}`)}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
          {briefName(bench.team)}
        </Text>
      </View>
      {draft.clock && (
        <Button
          compact
          kind="secondary"
          icon="pencil-outline"
          label={face(draft)}
          aria-label={t('clock.change', { time: face(draft) })}
          onPress={() => setTiming(true)}
        />
      )}
    </View>
  );

  const footer = (
    <View style={styles.line}>
      {id && <Button kind="danger" label={t('action.remove')} onPress={remove} />}
      <Button label={t(id ? 'entry.saveCorrection' : `save.${kind}`)} onPress={save} style={styles.fill} />
    </View>
  );

  return (
    <Sheet ref={sheet} title={title} header={header} footer={footer} onClose={onClose}>
      <Text variant="caption" tone="muted">
        {t(`hint.${kind}`)}
      </Text>
      <Fields
        match={match}
        bench={bench}
        playerIds={idsOnTeam(summary.players, bench)}
        draft={draft}
        onChange={change}
      />
      {isTiming && (
        <TimeDialog
          title={t('clock.when')}
          rules={summary.rules}
          moment={draft}
          periods={range(1, summary.period + 1)}
          onPick={change}
          onDismiss={() => setTiming(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
