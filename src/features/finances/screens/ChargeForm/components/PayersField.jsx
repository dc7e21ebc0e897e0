import { isActive, isExternal } from '@rinkday/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChipRow, Section } from '@shared/components';
import { ChoiceField } from '@shared/forms';
import { AttendeesSheet } from './AttendeesSheet.jsx';

const idsOf = (spots) => spots.map(({ id }) => id);

/** Who is charged: a whole group with one tap, and then anyone by name. */
export function PayersField({ form, team, roster }) {
  const { t } = useTranslation('finances');
  const [isPickingEvent, setPickingEvent] = useState(false);
  const chosen = useWatch({ control: form.control, name: 'spotIds' });
  const choose = (spotIds) =>
    form.setValue('spotIds', spotIds, { shouldDirty: true, shouldValidate: spotIds.length > 0 });
  const players = roster.active.filter((spot) => spot.plays && !isExternal(spot));
  // Someone who has left the team since can still owe for an event that they attended.
  const offered = Object.values(roster.byId).filter((spot) => isActive(spot) || chosen.includes(spot.id));

  function chooseAttendees(spotIds, title) {
    setPickingEvent(false);
    choose(spotIds);
    if (!form.getValues('title')) form.setValue('title', title, { shouldValidate: true });
  }

  return (
    <Section
      title={t('bill.who')}
      action={chosen.length > 0 && { label: t('bill.nobody'), onPress: () => choose([]) }}
    >
      <ChipRow>
        <Button
          compact
          kind="secondary"
          label={t('bill.everyone')}
          onPress={() => choose(idsOf(roster.active))}
        />
        {players.length < roster.active.length && (
          <Button compact kind="secondary" label={t('bill.players')} onPress={() => choose(idsOf(players))} />
        )}
        <Button compact kind="secondary" label={t('bill.attendees')} onPress={() => setPickingEvent(true)} />
      </ChipRow>
      <ChoiceField
        multiple
        form={form}
        name="spotIds"
        label={t('bill.members')}
        options={offered.map(({ id, name, jersey }) => ({
          value: id,
          label: jersey === null ? name : t('bill.numbered', { name, jersey }),
        }))}
      />
      {isPickingEvent && (
        <AttendeesSheet team={team} onPick={chooseAttendees} onClose={() => setPickingEvent(false)} />
      )}
    </Section>
  );
}
