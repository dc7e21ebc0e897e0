import {
  can,
  dropoutIds,
  LINEUP_SLOTS,
  nextOpenSlot,
  onlyAttendees,
  playingPosition,
  withSlotsTraded,
} from '@rinkday/domain';
import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Notice } from '@shared/components';
import { showToast } from '@shared/feedback';
import { useLeaveGuard } from '@shared/forms';
import { useSession } from '@shared/session';
import { usePublishLineup, useSaveLineup } from '@features/events/services/eventMutations.js';
import { useLastLineup } from '@features/events/services/eventQueries.js';
import { Bench } from './Bench.jsx';
import { LineupBoard } from './LineupBoard.jsx';
import { LineupFrame } from './LineupFrame.jsx';

function LineupStatus({ event, lineup, publishes }) {
  const { t } = useTranslation('events');
  const count = dropoutIds(lineup, event).length;
  if (count > 0) return <Notice tone="warning" text={t('lineup.replace', { count })} />;
  if (isEqual(lineup, event.lineup)) return <Notice tone="good" text={t('lineup.isPublished')} />;
  return <Notice icon="pencil-outline" text={t(publishes ? 'lineup.isDraft' : 'lineup.isCaptainsDraft')} />;
}

/** `saved` is the shared draft, or failing that the published lineup. */
export function LineupEditor({ event, team, roster, saved }) {
  const { t } = useTranslation('events');
  const publishes = can(useSession().access, team.id, 'manageEvents');
  const reusable = onlyAttendees(useLastLineup(event) ?? {}, event);
  const [save, publish] = [useSaveLineup(), usePublishLineup()];
  const [edited, setEdited] = useState(null);
  const [selectedId, select] = useState(null);
  // Once the edits are saved, the screen follows the shared draft again.
  if (edited && isEqual(edited, saved)) setEdited(null);
  const lineup = edited ?? saved;
  const isEmpty = Object.keys(lineup).length === 0;
  useLeaveGuard(edited !== null);

  function change(next) {
    setEdited(next);
    select(null);
  }

  function pressSlot(slotId) {
    if (selectedId && (lineup[selectedId] || lineup[slotId]))
      change(withSlotsTraded(lineup, selectedId, slotId));
    else select(slotId === selectedId ? null : slotId);
  }

  function place(spot) {
    const slotId = selectedId ?? nextOpenSlot(lineup, playingPosition(spot));
    if (slotId) change({ ...lineup, [slotId]: spot.id });
    else showToast(t('lineup.noSlot'));
  }

  const sending = ({ attempt, isPending }, done) => ({
    busy: isPending,
    onPress: () => attempt({ eventId: event.id, teamId: team.id, lineup }, () => showToast(done)),
  });
  const footer = (
    <>
      <Bench
        {...{ event, roster, lineup }}
        slot={LINEUP_SLOTS[selectedId]}
        onPlace={place}
        onClear={() => change(omit(lineup, [selectedId]))}
      />
      <ButtonRow>
        <Button
          kind={publishes ? 'secondary' : 'primary'}
          label={t('lineup.save')}
          disabled={!edited}
          {...sending(save, t('lineup.saved'))}
        />
        {publishes && (
          <Button
            label={t('lineup.publish')}
            disabled={isEmpty || isEqual(lineup, event.lineup)}
            {...sending(publish, t('lineup.sent'))}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <LineupFrame {...{ event, team, footer }}>
      {isEmpty && Object.keys(reusable).length > 0 ? (
        <Button
          kind="secondary"
          icon="history"
          label={t('lineup.useLast')}
          onPress={() => change(reusable)}
        />
      ) : (
        <LineupStatus {...{ event, lineup, publishes }} />
      )}
      <LineupBoard {...{ event, roster, lineup, selectedId }} onPressSlot={pressSlot} />
    </LineupFrame>
  );
}
