import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Notice } from '@shared/components';
import { space } from '@shared/theme';
import { JoinRequests } from './JoinRequests.jsx';

/** An admin's ways to fill the roster, whose active `spots` these are. */
export function RosterTools({ teamId, spots }) {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const opening = (route) => () => navigation.navigate(route, { teamId });
  return (
    <View style={styles.tools}>
      <ButtonRow>
        <Button compact icon="email-outline" label={t('roster.invite')} onPress={opening('NewInvite')} />
        <Button compact kind="secondary" icon="plus" label={t('roster.add')} onPress={opening('AddSpot')} />
      </ButtonRow>
      {spots.length === 1 && (
        <Notice
          icon="file-table-outline"
          text={t('roster.importHint')}
          action={{ label: t('roster.import'), onPress: opening('ImportRoster') }}
        />
      )}
      <JoinRequests teamId={teamId} spots={spots} />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.gutter },
});
