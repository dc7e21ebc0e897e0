import { useNavigation } from '@react-navigation/native';
import { firstNameOf } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar, Icon, ListRow, RowGroup, Sheet, Text, Touchable } from '@shared/components';
import { useFamily, useSession } from '@shared/session';
import { radius, size, space } from '@shared/theme';

// A long name must leave room for the tab's title.
const WIDEST_SHARE = 0.28;

/** The pill in every tab's header. It stands out while the user is acting for a child. */
export function ProfileSwitcher() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const { uid } = useSession();
  const { everyone, acting, actAs } = useFamily();
  const [isOpen, setOpen] = useState(false);
  const maxWidth = useWindowDimensions().width * WIDEST_SHARE;
  const isSelf = acting.id === uid;
  const hasChildren = everyone.length > 1;
  const tone = isSelf ? 'ink' : 'onSelected';

  const closeAnd = (act) => () => {
    setOpen(false);
    act();
  };
  const opening = (...route) => closeAnd(() => navigation.navigate(...route));

  return (
    <>
      <Touchable
        aria-label={t('switcher.label', { name: firstNameOf(acting) })}
        className={isSelf ? 'border-line bg-card' : 'border-selected bg-selected'}
        style={[styles.pill, { maxWidth }]}
        onPress={() => setOpen(true)}
      >
        <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
          {firstNameOf(acting)}
        </Text>
        <Icon name="chevron-down" size={18} tone={tone} />
      </Touchable>
      {isOpen && (
        <Sheet title={hasChildren ? t('switcher.title') : acting.displayName} onClose={() => setOpen(false)}>
          {hasChildren && (
            <RowGroup>
              {everyone.map(({ id, displayName }) => (
                <ListRow
                  key={id}
                  role="radio"
                  aria-checked={id === acting.id}
                  leading={<Avatar name={displayName} />}
                  title={displayName}
                  subtitle={id === uid && t('person.you')}
                  trailing={id === acting.id ? <Icon name="check" /> : null}
                  onPress={closeAnd(() => actAs(id))}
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

const styles = StyleSheet.create({
  pill: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
});
