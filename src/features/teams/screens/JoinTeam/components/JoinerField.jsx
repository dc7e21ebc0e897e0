import { useNavigation } from '@react-navigation/native';
import { ADULT_AGE, likelyJoinerId } from '@rinkday/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRadio } from '@features/family';
import { ListRow, RowGroup } from '@shared/components';
import { FieldShell, useField } from '@shared/forms';
import { useFamily, useSession } from '@shared/session';

/** Which of the family takes up the invite. It starts on the likely one, if there is one. */
export function JoinerField({ form, invite }) {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const { uid, user, access } = useSession();
  const { everyone, acting } = useFamily();
  const { value, onChange } = useField(form, 'forUserId');
  const isOnTeam = (id) => Boolean(access.teams[invite.team.id]?.spots[id]);

  // A child who was added from here comes back as the acting profile.
  const [knownIds] = useState([uid, ...access.dependentIds]);
  const likelyId = knownIds.includes(acting.id)
    ? likelyJoinerId(invite, { family: everyone, selfId: uid, actingId: acting.id })
    : acting.id;
  const startId = isOnTeam(likelyId) ? null : likelyId;
  useEffect(() => void onChange(startId), [startId, onChange]);

  return (
    <FieldShell label={t('join.who')}>
      <RowGroup>
        {everyone.map((person) => (
          <PersonRadio
            key={person.id}
            person={person}
            subtitle={isOnTeam(person.id) ? t('join.onTeam') : person.id === uid && t('person.you')}
            disabled={isOnTeam(person.id)}
            isChosen={person.id === value}
            onPress={() => onChange(person.id)}
          />
        ))}
        {user.age >= ADULT_AGE && (
          <ListRow icon="plus" title={t('family:add')} onPress={() => navigation.navigate('NewChild')} />
        )}
      </RowGroup>
    </FieldShell>
  );
}
