import {
  ACCOUNT_AGE,
  ADULT_AGE,
  dependsOnlyOn,
  firstNameOf,
  GUARDIAN_LIMIT,
  hasAccount,
  mayBeHandedOver,
} from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListRow,
  Notice,
  QueryScreen,
  RowGroup,
  ScreenFrame,
  ScrollBody,
  Section,
} from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { useGoBack, useNow } from '@shared/hooks';
import { formatDate } from '@shared/libs/formatTime.js';
import { useFamily, useSession } from '@shared/session';
import { GuardianRow } from '../../components/GuardianRow.jsx';
import { HideNameSwitch } from '../../components/HideNameSwitch.jsx';
import { PersonHero } from '../../components/PersonHero.jsx';
import { useDeleteChild } from '../../services/familyMutations.js';
import { useFamilyMember } from '../../services/familyQueries.js';
import { GuardianInviteRow } from './components/GuardianInviteRow.jsx';

function ChildDetails({ child, navigation }) {
  const { t } = useTranslation('family');
  const { uid } = useSession();
  const { actAs } = useFamily();
  const goBack = useGoBack();
  const deleteChild = useDeleteChild();
  const isOldEnough = mayBeHandedOver(child, useNow());
  const isKept = !hasAccount(child);
  const name = firstNameOf(child);

  function joinTeam() {
    actAs(child.id);
    navigation.navigate('EnterCode');
  }

  async function confirmDeletion() {
    const question = {
      title: t('delete.title', { name }),
      text: t('delete.text'),
      confirmLabel: t('action.delete'),
    };
    if (await askToConfirm({ ...question, destructive: true }))
      deleteChild.attempt({ childId: child.id }, goBack);
  }

  return (
    <ScreenFrame title={t('title')}>
      <ScrollBody>
        <PersonHero
          name={child.displayName}
          position={child.position}
          hand={child.hand}
          detail={t('born', { date: formatDate(child.birthDate) })}
        />
        {!isKept && <Notice text={t('handedOver', { name, age: ADULT_AGE })} />}
        <RowGroup>
          <ListRow
            icon="chart-line"
            title={t('seeProfile')}
            onPress={() => navigation.navigate('Person', { userId: child.id })}
          />
          <ListRow icon="ticket-outline" title={t('joinTeam')} onPress={joinTeam} />
          {isKept && (
            <ListRow
              icon="pencil-outline"
              title={t('editProfile')}
              onPress={() => navigation.navigate('EditPerson', { userId: child.id })}
            />
          )}
          {isKept && <HideNameSwitch person={child} />}
          {isKept && (
            <ListRow
              icon="account-key-outline"
              title={t('handOver.open')}
              subtitle={t('handOver.hint', { name, age: ACCOUNT_AGE })}
              tone={isOldEnough ? 'ink' : 'muted'}
              onPress={isOldEnough ? () => navigation.navigate('HandOver', { childId: child.id }) : undefined}
            />
          )}
        </RowGroup>
        <Section title={t('guardian.title')}>
          <RowGroup>
            {child.guardianIds.map((id) => (
              <GuardianRow key={id} child={child} guardianId={id} />
            ))}
            {isKept && child.guardianIds.length < GUARDIAN_LIMIT && <GuardianInviteRow child={child} />}
          </RowGroup>
        </Section>
        {dependsOnlyOn(child, uid) && (
          <Button
            kind="danger"
            label={t('delete.open')}
            busy={deleteChild.isPending}
            onPress={confirmDeletion}
          />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}

export function ChildScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('family');
  const { uid } = useSession();
  return (
    <QueryScreen
      title={t('title')}
      query={useFamilyMember(params.childId)}
      isAllowed={params.childId !== uid}
    >
      {(child) => <ChildDetails child={child} navigation={navigation} />}
    </QueryScreen>
  );
}
