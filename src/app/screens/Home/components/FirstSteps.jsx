import { useNavigation } from '@react-navigation/native';
import { ADULT_AGE, firstNameOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { AvailabilitySwitch } from '@features/people';
import { AwaitedTeams, NoTeams } from '@features/teams';
import { ListRow, RowGroup } from '@shared/components';
import { useSession } from '@shared/session';

/** Home for someone who has no team yet. */
export function FirstSteps() {
  const { t } = useTranslation('app');
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <>
      <AwaitedTeams />
      <NoTeams title={t('home.welcome', { name: firstNameOf(user) })} />
      {user.age >= ADULT_AGE && (
        <RowGroup>
          <ListRow
            icon="account-child-outline"
            title={t('family:title')}
            subtitle={t('family:teaser')}
            onPress={() => navigation.navigate('Family')}
          />
          <AvailabilitySwitch />
        </RowGroup>
      )}
    </>
  );
}
