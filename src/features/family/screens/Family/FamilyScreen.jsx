import { ADULT_AGE, hasAccount } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  BlankSlate,
  ListRow,
  QueryView,
  RowGroup,
  ScreenFrame,
  ScrollBody,
  Section,
  Text,
} from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { GuardianRow } from '../../components/GuardianRow.jsx';
import { useChildren } from '../../services/familyQueries.js';

function OwnGuardians({ user }) {
  const { t } = useTranslation('family');
  if (user.guardianIds.length === 0)
    return (
      <BlankSlate
        icon="account-child-outline"
        title={t('minor.title')}
        text={t('refusal.adultsOnly', { age: ADULT_AGE })}
      />
    );
  return (
    <ScrollBody>
      <Section title={t('guardian.title')}>
        <Text tone="muted">{t('minor.guardians', { age: ADULT_AGE })}</Text>
        <RowGroup>
          {user.guardianIds.map((id) => (
            <GuardianRow key={id} child={user} guardianId={id} />
          ))}
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}

export function FamilyScreen({ navigation }) {
  const { t } = useTranslation('family');
  const { user } = useSession();
  const query = useChildren();
  const add = { label: t('add'), onPress: () => navigation.navigate('NewChild') };
  const accept = { label: t('accept.open'), onPress: () => navigation.navigate('BecomeGuardian') };
  const empty = (
    <BlankSlate
      icon="account-child-outline"
      title={t('emptyTitle')}
      text={t('emptyText')}
      action={add}
      secondAction={accept}
    />
  );

  const renderChildren = (children) => (
    <ScrollBody>
      <RowGroup>
        {children.map((child) => (
          <ListRow
            key={child.id}
            leading={<Avatar name={child.displayName} />}
            title={child.displayName}
            subtitle={joinFacts(
              t('age', { age: child.age }),
              t(`position.${child.position}`),
              hasAccount(child) && t('ownAccount'),
            )}
            onPress={() => navigation.navigate('Child', { childId: child.id })}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow icon="plus" title={add.label} onPress={add.onPress} />
        <ListRow icon="ticket-outline" title={accept.label} onPress={accept.onPress} />
      </RowGroup>
    </ScrollBody>
  );

  return (
    <ScreenFrame title={t('title')}>
      {user.age < ADULT_AGE ? (
        <OwnGuardians user={user} />
      ) : (
        <QueryView query={query} empty={empty}>
          {renderChildren}
        </QueryView>
      )}
    </ScreenFrame>
  );
}
