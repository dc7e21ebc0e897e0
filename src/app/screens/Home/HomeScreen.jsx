import { UnreadTile } from '@features/chat';
import { ComingUp, NextEvent } from '@features/events';
import { OpenChargesTile } from '@features/finances';
import { LiveGames } from '@features/games';
import { LatestNews, OwnLeagues } from '@features/leagues';
import { ButtonRow, ScreenFrame, ScrollBody } from '@shared/components';
import { useSession } from '@shared/session';
import { FirstSteps } from './components/FirstSteps.jsx';

export function HomeScreen() {
  const { access } = useSession();
  const hasTeam = Object.keys(access.teams).length > 0;
  return (
    <ScreenFrame>
      <ScrollBody>
        {!hasTeam && (access.organizerOf.length > 0 ? <OwnLeagues /> : <FirstSteps />)}
        <LiveGames />
        <NextEvent />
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
