import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeams } from '@features/teams';
import { Button, ButtonRow, Card, Crest, ListRow } from '@shared/components';
import { askToConfirm, showToast } from '@shared/feedback';
import { formatDay } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { space } from '@shared/theme';
import { useAnswerGameRequest } from '../services/eventMutations.js';
import { timeSpanOf } from '../utils/eventTime.js';

export function GameRequestCard({ request }) {
  const { t } = useTranslation('events');
  const { id: requestId, teamId, opponentTeamId } = request;
  const { data: [team, opponent] = [] } = useTeams([teamId, opponentTeamId]);
  const { attempt, pendingInput } = useAnswerGameRequest();
  if (!opponent) return null;

  const confirmDeclining = () =>
    askToConfirm({
      title: t('request.declineTitle'),
      text: t('request.declineText', { opponent: opponent.name }),
      confirmLabel: t('request.decline'),
      destructive: true,
    });
  const answer = (accept) => ({
    label: t(accept ? 'request.accept' : 'request.decline'),
    busy: pendingInput?.accept === accept,
    async onPress() {
      if (!accept && !(await confirmDeclining())) return;
      attempt({ teamId, requestId, accept }, () =>
        showToast(t(accept ? 'request.accepted' : 'request.declined')),
      );
    },
  });
  return (
    <Card flush style={styles.card}>
      <ListRow
        leading={<Crest team={opponent} />}
        title={t('request.title', { opponent: opponent.name, team: team.name })}
        subtitle={joinFacts(
          formatDay(request.start, request.timeZone),
          timeSpanOf(request),
          request.rink,
          t(request.isHome ? 'side.home' : 'side.away'),
        )}
      />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button compact {...answer(true)} />
          <Button compact kind="secondary" {...answer(false)} />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  buttons: { padding: space.lg, paddingTop: space.xs },
});
