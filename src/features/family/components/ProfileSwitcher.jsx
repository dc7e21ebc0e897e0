import { useNavigation } from '@react-navigation/native';
import { firstNameOf } from '@rinkday/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Sheet } from '@shared/components';
import { useFamily, useSession } from '@shared/session';
import { NamePill } from './NamePill.jsx';
import { PersonRadio } from './PersonRadio.jsx';

/** The pill in every tab's header. It stands out while the user is acting for a child. */
export function ProfileSwitcher() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const { uid } = useSession();
  const { everyone, acting, actAs } = useFamily();
  const [isOpen, setOpen] = useState(false);
  const sheet = useRef(null);
  const hasChildren = everyone.length > 1;

  const closeAnd = (act) => () => sheet.current.close(act);
  const opening = (...route) => closeAnd(() => navigation.navigate(...route));

  return (
    <>
      <NamePill
        person={acting}
        standsOut={acting.id !== uid}
        label={t('switcher.label', { name: firstNameOf(acting) })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          ref={sheet}
          title={hasChildren ? t('switcher.title') : acting.displayName}
          onClose={() => setOpen(false)}
        >
          {hasChildren && (
            <RowGroup>
              {everyone.map((person) => (
                <PersonRadio
                  key={person.id}
                  person={person}
                  subtitle={person.id === uid && t('switcher.self')}
                  isChosen={person.id === acting.id}
                  onPress={closeAnd(() => actAs(person.id))}
                />
              ))}
            </RowGroup>
          )}
          <RowGroup>
            <ListRow
              icon="account-outline"
              title={t('switcher.profile')}
              onPress={opening('Person', { userId: uid })}
            />
            <ListRow icon="account-child-outline" title={t('title')} onPress={opening('Family')} />
            <ListRow icon="cog-outline" title={t('settings:title')} onPress={opening('Settings')} />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
