import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, ViewSwitch } from '@shared/components';
import { radius, space } from '@shared/theme';
import { useManagedTeamIds } from '../hooks/useAgenda.js';
import { PastEvents, UpcomingEvents } from './EventLists.jsx';
import { MonthEvents } from './MonthEvents.jsx';

const VIEWS = { upcoming: UpcomingEvents, month: MonthEvents, past: PastEvents };

/** The teams' events as a list or a month. `filter` stands under the choice of view. */
export function Schedule({ teamIds, filter, Mark }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const [view, setView] = useState('upcoming');
  const [teamId] = useManagedTeamIds(teamIds);
  const options = Object.keys(VIEWS).map((value) => ({ value, label: t(`view.${value}`) }));
  const Events = VIEWS[view];

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.line}>
          <View style={styles.fill}>
            <ViewSwitch label={t('view.label')} options={options} value={view} onChange={setView} />
          </View>
          {teamId && (
            <IconButton
              icon="plus"
              label={t('form.newTitle')}
              className="bg-wash"
              style={styles.create}
              onPress={() => navigation.navigate('NewEvent', { teamId })}
            />
          )}
        </View>
        {filter}
      </View>
      <Events teamIds={teamIds} Mark={Mark} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  create: { borderRadius: radius.pill },
});
