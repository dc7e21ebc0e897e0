import { firstNameOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { UnreadTile } from '@features/chat';
import { ComingUp, NextEvent } from '@features/events';
import { OpenChargesTile } from '@features/finances';
import { LiveGames } from '@features/games';
import { LatestNews } from '@features/leagues';
import { NoTeams } from '@features/teams';
import { ButtonRow, ScreenFrame, ScrollBody, Wordmark } from '@shared/components';
import { useSession } from '@shared/session';

export function HomeScreen() {
  const { t } = useTranslation('app');
  const { user, access } = useSession();
  const hasTeam = Object.keys(access.teams).length > 0;
  return (
    <ScreenFrame title={<Wordmark />}>
      <ScrollBody>
        {!hasTeam && <NoTeams title={t('home.welcome', { name: firstNameOf(user) })} />}
        <NextEvent />
        <LiveGames />
        <ButtonRow>
          <OpenChargesTile onlyWhenOwing={!hasTeam} />
          {hasTeam && <UnreadTile />}
        </ButtonRow>
        <ComingUp />
        <LatestNews />
      </ScrollBody>
    </ScreenFrame>
  );
}
