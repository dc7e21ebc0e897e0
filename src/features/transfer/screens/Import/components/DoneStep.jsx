import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BlankSlate, ListRow, RowGroup, ScrollBody } from '@shared/components';
import { InviteRow } from './InviteRow.jsx';
import { StepFrame } from './StepFrame.jsx';

const TEAM_TABS = { roster: 'roster', schedule: 'events' };

export function DoneStep({ flow }) {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const { kind, result } = flow;
  const teamId = flow.team.id;
  const openTeam = () => navigation.popTo('Team', { teamId, tab: TEAM_TABS[kind] });

  return (
    <StepFrame flow={flow} action={{ label: t(`${kind}.open`), onPress: openTeam }}>
      <ScrollBody>
        <BlankSlate icon="check" title={t(`${kind}.done`)} text={t('preview.summary', { ...result })} />
        <InviteRow flow={flow} />
        {kind === 'roster' && (
          <RowGroup>
            <ListRow
              icon="calendar-import-outline"
              title={t('schedule.title')}
              subtitle={t('schedule.heading')}
              onPress={() => navigation.replace('ImportSchedule', { teamId })}
            />
          </RowGroup>
        )}
      </ScrollBody>
    </StepFrame>
  );
}
