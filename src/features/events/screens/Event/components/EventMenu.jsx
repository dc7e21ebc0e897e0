import { useNavigation } from '@react-navigation/native';
import { isCancelled } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { OptionsMenu } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { useCancelEvent, useRestoreEvent } from '@features/events/services/eventMutations.js';
import { askForScope } from '@features/events/utils/askForScope.js';

export function EventMenu({ event }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const actions = { cancel: useCancelEvent(), restore: useRestoreEvent() };
  const change = isCancelled(event) ? 'restore' : 'cancel';
  const destructive = change === 'cancel';
  const label = t(`${change}.action`);

  async function changeStatus() {
    const question = {
      title: t(`${change}.title`),
      text: t(`${change}.text`),
      cancelLabel: t(`${change}.leave`),
      destructive,
    };
    const scope = event.recurrenceId
      ? await askForScope(question)
      : (await askToConfirm({ ...question, confirmLabel: label })) && 'one';
    if (scope) actions[change].attempt({ eventId: event.id, scope });
  }

  return (
    <OptionsMenu
      title={t(`type.${event.type}`)}
      options={[
        {
          label: t('form.editTitle'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('EditEvent', { eventId: event.id }),
        },
        !event.seasonId &&
          !event.result && {
            label,
            icon: destructive ? 'calendar-remove-outline' : 'calendar-refresh-outline',
            destructive,
            onPress: changeStatus,
          },
      ]}
    />
  );
}
