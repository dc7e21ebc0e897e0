import { useNavigation } from '@react-navigation/native';
import { can, isExternal, playingPosition, POSITIONS } from '@rinkday/domain';
import { difference, intersection, isSubset, union, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  BlankSlate,
  Button,
  Chip,
  ChipRow,
  Icon,
  ListRow,
  RowGroup,
  Sheet,
  Text,
} from '@shared/components';
import { showToast } from '@shared/feedback';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { answerLabel } from '@features/events/hooks/useAnswer.js';
import { useAssignSpares } from '@features/events/services/eventMutations.js';
import { describePlaces } from '@features/events/utils/describePlaces.js';

const idsOf = (spots) => spots.map(({ id }) => id);

function SparesPicker({ event, spares, spotIds, setSpotIds }) {
  const { t } = useTranslation('events');
  const places = describePlaces(event, t);

  function renderPosition(position) {
    const ids = idsOf(spares.filter((spot) => playingPosition(spot) === position));
    if (ids.length === 0) return null;
    const selected = isSubset(spotIds, ids);
    const toggle = () => setSpotIds((selected ? difference : union)(spotIds, ids));
    return (
      <Chip
        key={position}
        role="checkbox"
        label={t(`spares.all.${position}`)}
        selected={selected}
        onPress={toggle}
      />
    );
  }

  return (
    <>
      <Text tone="muted">{places ? t('spares.firstCome', { places }) : t('spares.noLimit')}</Text>
      <ChipRow>{POSITIONS.map(renderPosition)}</ChipRow>
      <RowGroup>
        {spares.map((spot) => (
          <ListRow
            key={spot.id}
            role="checkbox"
            aria-checked={spotIds.includes(spot.id)}
            leading={<Avatar name={spot.name} jersey={spot.jersey} />}
            title={spot.name}
            subtitle={joinFacts(
              t(`position.${playingPosition(spot)}`),
              event.externalSpotIds.includes(spot.id) && answerLabel(event, spot.id, t),
              !spot.userId && t('spares.noAccount'),
            )}
            trailing={<Icon name={spotIds.includes(spot.id) ? 'check-circle' : 'circle-outline'} />}
            onPress={() => setSpotIds(xor(spotIds, [spot.id]))}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function SparesSheet({ event, roster, onClose }) {
  const { t } = useTranslation('events');
  const { access } = useSession();
  const navigation = useNavigation();
  const spares = roster.active.filter(isExternal);
  const { attempt, isPending } = useAssignSpares();
  const [spotIds, setSpotIds] = useState(intersection(event.externalSpotIds, idsOf(spares)));
  const count = difference(spotIds, event.externalSpotIds).length;

  function finish() {
    onClose();
    showToast(t('spares.called', { count }));
  }

  function invite() {
    onClose();
    navigation.navigate('NewInvite', { teamId: event.teamId });
  }

  const call = (
    <Button
      label={count > 0 ? t('spares.call', { count }) : t('action.save')}
      busy={isPending}
      onPress={() => attempt({ eventId: event.id, spotIds }, finish)}
    />
  );
  return (
    <Sheet title={t('spares.title')} footer={spares.length > 0 && call} onClose={onClose}>
      {spares.length > 0 ? (
        <SparesPicker {...{ event, spares, spotIds, setSpotIds }} />
      ) : (
        <BlankSlate
          icon="account-plus-outline"
          title={t('spares.emptyTitle')}
          text={t('spares.emptyText')}
          action={can(access, event.teamId, 'manageTeam') && { label: t('spares.invite'), onPress: invite }}
        />
      )}
    </Sheet>
  );
}
