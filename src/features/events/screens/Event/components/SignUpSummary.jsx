import { can, isCancelled, signUpsCloseAt } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Card, Text } from '@shared/components';
import { showToast } from '@shared/feedback';
import { useSession } from '@shared/session';
import { useRemindPending } from '@features/events/services/eventMutations.js';
import { describePlaces } from '@features/events/utils/describePlaces.js';
import { SparesSheet } from './SparesSheet.jsx';

/** The counts, the places that are left, and what a coach can do to fill them. */
export function SignUpSummary({ event, roster, signUps, now }) {
  const { t } = useTranslation('events');
  const { access } = useSession();
  const remind = useRemindPending();
  const [isCallingSpares, setCallingSpares] = useState(false);
  const canFill = can(access, event.teamId, 'manageEvents') && !isCancelled(event) && now < event.end;
  const places = describePlaces(event, t);
  const counts = Object.entries(signUps).filter(([state, spots]) => state !== 'waiting' || spots.length > 0);

  return (
    <Card>
      <View style={styles.counts}>
        {counts.map(([state, spots]) => (
          <View key={state} accessible style={styles.count}>
            <Text variant="figure">{spots.length}</Text>
            <Text variant="caption" tone="muted">
              {t(`list.${state}`)}
            </Text>
          </View>
        ))}
      </View>
      {Boolean(places) && (
        <Text variant="caption" tone="muted" centered>
          {places}
        </Text>
      )}
      {canFill && (
        <ButtonRow>
          {signUps.pending.length > 0 && now < signUpsCloseAt(event) && (
            <Button
              compact
              kind="secondary"
              label={t('remind.action')}
              busy={remind.isPending}
              onPress={() =>
                remind.attempt({ eventId: event.id }, (told) => showToast(t('remind.done', told)))
              }
            />
          )}
          <Button compact kind="secondary" label={t('spares.title')} onPress={() => setCallingSpares(true)} />
        </ButtonRow>
      )}
      {isCallingSpares && (
        <SparesSheet event={event} roster={roster} onClose={() => setCallingSpares(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center' },
});
