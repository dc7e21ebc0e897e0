import { keepsProfile } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '@features/chat';
import { PersonHero } from '@features/family';
import { ContactCard } from '@features/people';
import { PersonStats } from '@features/stats';
import { IconButton, Notice, QueryView, ScreenFrame, ScrollBody } from '@shared/components';
import { useFamily, useProfile, useSession } from '@shared/session';

export function PersonScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('people');
  const { userId } = params;
  const { uid } = useSession();
  const relative = useFamily().everyone.find(({ id }) => id === userId);
  const edit = relative && keepsProfile(uid, relative) && (
    <IconButton
      icon="pencil-outline"
      label={t('family:editProfile')}
      onPress={() => navigation.navigate('EditPerson', { userId })}
    />
  );

  return (
    <ScreenFrame title={t('profile.title')} actions={edit}>
      <QueryView query={useProfile(userId)}>
        {({ name, position, hand }) => (
          <ScrollBody>
            <PersonHero name={relative?.displayName ?? name} position={position} hand={hand} />
            {relative && relative.displayName !== name && (
              <Notice
                icon="eye-off-outline"
                text={t(relative.hideName ? 'profile.hidden' : 'profile.minor', { name })}
              />
            )}
            <MessageButton userId={userId} />
            <ContactCard userId={userId} />
            <PersonStats userId={userId} />
          </ScrollBody>
        )}
      </QueryView>
    </ScreenFrame>
  );
}
