import { changesSeries, editEventSchema, formOfEvent, isCancelled, planSeries } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { FormScreen, useSchemaForm } from '@shared/forms';
import { useGoBack, useNewId, useNow } from '@shared/hooks';
import { EventGate } from '../../components/EventGate.jsx';
import { useUpdateEvent } from '../../services/eventMutations.js';
import { useSeries } from '../../services/eventQueries.js';
import { askForScope } from '../../utils/askForScope.js';
import { describeSeriesChanges } from '../../utils/describeSeriesChanges.js';
import { ScheduleFields } from './components/ScheduleFields.jsx';
import { SeriesFields } from './components/SeriesFields.jsx';
import { SignUpFields } from './components/SignUpFields.jsx';

function EditEventForm({ event, team }) {
  const { t } = useTranslation('events');
  const now = useNow();
  const { run } = useUpdateEvent();
  const { series, sequel } = useSeries(event) ?? {};

  async function chooseScope(values) {
    if (changesSeries(values)) {
      const { steps } = planSeries({ series, event, form: values, now });
      const question = { title: t('series.question'), text: describeSeriesChanges(steps, t) };
      return (await askToConfirm({ ...question, confirmLabel: t('series.confirm') })) && 'following';
    }
    return event.recurrenceId
      ? askForScope({ title: t('scope.editTitle'), text: t('scope.editText') })
      : 'one';
  }

  const form = useSchemaForm({
    schema: editEventSchema,
    defaultValues: { ...formOfEvent(event), weekdays: null, until: null, editId: useNewId() },
    async onSubmit(values) {
      const scope = await chooseScope(values);
      return scope ? run({ ...values, scope }) : false;
    },
    onDone: useGoBack(),
  });
  const mayRepeat = !event.seasonId && !event.opponentTeamId && !isCancelled(event);

  return (
    <FormScreen form={form} title={t('form.editTitle')} glow={[team.colorPrimary]}>
      {event.seasonId ? (
        <Notice text={t('refusal.leagueGame')} />
      ) : (
        <ScheduleFields form={form} event={event} />
      )}
      {mayRepeat && series && <SeriesFields {...{ form, event, series, sequel }} />}
      <SignUpFields form={form} />
    </FormScreen>
  );
}

export function EditEventScreen({ route: { params } }) {
  const { t } = useTranslation('events');
  return (
    <EventGate eventId={params.eventId} permission="manageEvents" title={t('form.editTitle')}>
      {(loaded) => <EditEventForm {...loaded} />}
    </EventGate>
  );
}
