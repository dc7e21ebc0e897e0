import { useNavigation } from '@react-navigation/native';
import { lastOnSheet } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useRecorder } from '@features/games/hooks/useRecorder.js';
import { useRecorderName } from '@features/games/hooks/useRecorderName.js';
import { BlankSlate } from '@shared/components';
import { useSession } from '@shared/session';
import { ScoringFrame } from './ScoringFrame.jsx';

export function HandOver({ match }) {
  const { t } = useTranslation('games');
  const { game, log } = match;
  const { uid } = useSession();
  const navigation = useNavigation();
  const record = useRecorder(game.id);
  const { recorderId } = lastOnSheet(log, log.activeSheetId);
  const name = useRecorderName(recorderId);
  return (
    <ScoringFrame match={match}>
      <BlankSlate
        icon="account-edit-outline"
        title={recorderId === uid ? t('handOver.yourself') : t('handOver.title', { name })}
        text={t('handOver.text')}
        action={{ label: t('handOver.watch'), onPress: () => navigation.popTo('Match', { gameId: game.id }) }}
        secondAction={{ label: t('handOver.takeOver'), onPress: () => record([]) }}
      />
    </ScoringFrame>
  );
}
