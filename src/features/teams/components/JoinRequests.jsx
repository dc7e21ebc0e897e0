import { claimableSpots } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, ButtonRow, ListRow, RowGroup, Section, Sheet, Text } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useProfile } from '@shared/session';
import { space } from '@shared/theme';
import { useAnswerJoinRequest } from '../services/teamMutations.js';
import { useJoinRequests } from '../services/teamQueries.js';
import { SpotRow } from './SpotRow.jsx';

/** `onChoose` gets a spot's id, or null for a new spot. */
function SpotSheet({ name, likely, others, onChoose, onClose }) {
  const { t } = useTranslation('teams');
  const renderSpots = (spots) =>
    spots.length > 0 && (
      <RowGroup>
        {spots.map((spot) => (
          <SpotRow
            key={spot.id}
            spot={spot}
            subtitle={joinFacts(...spot.roles.map((role) => t(`role.${role}`)))}
            onPress={() => onChoose(spot.id)}
          />
        ))}
      </RowGroup>
    );
  return (
    <Sheet title={t('request.whichSpot', { name })} onClose={onClose}>
      <Text tone="muted">{t('request.whichSpotHint')}</Text>
      {renderSpots(likely)}
      <RowGroup>
        <ListRow icon="account-plus-outline" title={t('request.newSpot')} onPress={() => onChoose(null)} />
      </RowGroup>
      {renderSpots(others)}
    </Sheet>
  );
}

function RequestRow({ request: { teamId, userId, askedBy }, spots }) {
  const { t } = useTranslation('teams');
  const { data: joiner } = useProfile(userId);
  const { data: asker } = useProfile(askedBy);
  const { attempt, isPending, pendingInput } = useAnswerJoinRequest();
  const [isChoosing, setChoosing] = useState(false);
  if (!joiner) return null;

  const { name, position } = joiner;
  const [likely, others] = claimableSpots(spots, name);

  function answer(fields) {
    setChoosing(false);
    if (!isPending) attempt({ teamId, userId, ...fields });
  }
  const approveAs = (spotId) => answer({ approve: true, spotId });

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={
          asker && askedBy !== userId ? t('request.askedBy', { name: asker.name }) : t(`position.${position}`)
        }
      />
      <View style={styles.answers}>
        <ButtonRow>
          <Button
            compact
            label={t('request.approve')}
            busy={pendingInput?.approve}
            onPress={() => (likely.length + others.length > 0 ? setChoosing(true) : approveAs(null))}
          />
          <Button
            compact
            kind="secondary"
            label={t('request.decline')}
            busy={pendingInput?.approve === false}
            onPress={() => answer({ approve: false })}
          />
        </ButtonRow>
      </View>
      {isChoosing && (
        <SpotSheet {...{ name, likely, others }} onChoose={approveAs} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

export function JoinRequests({ teamId, spots }) {
  const { t } = useTranslation('teams');
  const { data: requests } = useJoinRequests('teamId', teamId);
  if (!requests?.length) return null;
  return (
    <Section title={t('request.title')}>
      <RowGroup>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} spots={spots} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  answers: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
