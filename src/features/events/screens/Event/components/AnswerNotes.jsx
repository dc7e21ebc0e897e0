import { answerOf, answerSchema } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, ListRow, RowGroup } from '@shared/components';
import { SubmitButton, TextField, useSchemaForm } from '@shared/forms';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { takesAnswers } from '@features/events/hooks/useAnswer.js';
import { useSendAnswer } from '@features/events/services/eventMutations.js';

const noteSchema = answerSchema.pick({ note: true });

function NoteDialog({ event, spotId, note = '', onClose }) {
  const { t } = useTranslation('events');
  const { run } = useSendAnswer(event.id, spotId);
  const form = useSchemaForm({
    schema: noteSchema,
    defaultValues: { note },
    onSubmit: (values) => run({ ...values, eventId: event.id, spotId, state: answerOf(event, spotId) }),
    onDone: onClose,
  });
  return (
    <Dialog title={t('note.title')} text={t('note.hint')} onDismiss={onClose} hasCancel>
      <TextField
        form={form}
        name="note"
        label={t('note.label')}
        autoFocus
        multiline
        submitBehavior="submit"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('action.save')} />
      <Button kind="quiet" label={t('action.cancel')} onPress={onClose} />
    </Dialog>
  );
}

/** A note for each answer that the family has given and can still change. */
export function AnswerNotes({ event, players, notes, now }) {
  const { t } = useTranslation('events');
  const { access } = useSession();
  const [spotId, setSpotId] = useState(null);
  const answered = players.filter(({ id }) => event.answers[id]);
  if (answered.length === 0 || !takesAnswers(access, event, now) || event.end <= now) return null;
  return (
    <>
      <RowGroup>
        {answered.map(({ id, firstName }) => (
          <ListRow
            key={id}
            icon="comment-text-outline"
            title={joinFacts(t(notes[id] ? 'note.edit' : 'note.add'), firstName)}
            subtitle={notes[id]}
            onPress={() => setSpotId(id)}
          />
        ))}
      </RowGroup>
      {spotId && (
        <NoteDialog event={event} spotId={spotId} note={notes[spotId]} onClose={() => setSpotId(null)} />
      )}
    </>
  );
}
