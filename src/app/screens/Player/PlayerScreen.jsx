import { useTranslation } from 'react-i18next';
import { MessageButton } from '@features/chat';
import { PlayerClips } from '@features/clips';
import { SpotContacts } from '@features/people';
import { PlayerStats } from '@features/stats';
import { SpotHero, SpotMenu, useRoster, useTeam } from '@features/teams';
import { ImportedDetails } from '@features/transfer';
import { Missing, QueryView, ScreenFrame, ScrollBody } from '@shared/components';
import { combineQueries } from '@shared/data';

export function PlayerScreen({ route: { params } }) {
  const { t } = useTranslation('app');
  const query = combineQueries([useTeam(params.teamId), useRoster(params.teamId)]);
  const [team, roster] = query.data ?? [];
  const spot = roster?.byId[params.spotId];

  return (
    <ScreenFrame
      title={t('player.title')}
      glow={[team?.colorPrimary]}
      actions={spot && <SpotMenu spot={spot} />}
    >
      <QueryView query={query}>
        {() =>
          spot ? (
            <ScrollBody>
              <SpotHero team={team} spot={spot} />
              <MessageButton userId={spot.userId} />
              <SpotContacts spot={spot} />
              <ImportedDetails spot={spot} />
              <PlayerStats team={team} spot={spot} />
              <PlayerClips spotId={spot.id} />
            </ScrollBody>
          ) : (
            <Missing />
          )
        }
      </QueryView>
    </ScreenFrame>
  );
}
