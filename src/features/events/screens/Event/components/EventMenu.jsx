import { useNavigation } from '@react-navigation/native';
import { isCancelled } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { OptionsMenu } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { useGoBack } from '@shared/hooks';
import { useCancelEvent, useHideEvent, useRestoreEvent } from '@features/events/services/eventMutations.js';
import { askForScope } from '@features/events/utils/askForScope.js';

const ICONS = {
  cancel: 'calendar-remove-outline',
  restore: 'calendar-refresh-outline',
  hide: 'trash-can-outline',
};

export function EventMenu({ event }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const actions = { cancel: useCancelEvent(), restore: useRestoreEvent(), hide: useHideEvent() };

  function optionTo(change, onDone) {
    const label = t(`${change}.action`);
    const destructive = change !== 'restore';
    async function onPress() {
      const question = {
        title: t(`${change}.title`),
        text: t(`${change}.text`),
        cancelLabel: t(`${change}.leave`),
        destructive,
      };
      const scope = event.recurrenceId
        ? await askForScope(question)
        : (await askToConfirm({ ...question, confirmLabel: label })) && 'one';
      if (scope) actions[change].attempt({ eventId: event.id, teamId: event.teamId, scope }, onDone);
    }
    return { label, icon: ICONS[change], destructive, onPress };
  }

  const edit = {
    label: t('form.editTitle'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('EditEvent', { eventId: event.id }),
  };
  const options = [
    edit,
    !event.seasonId && !event.result && optionTo(isCancelled(event) ? 'restore' : 'cancel'),
    isCancelled(event) && !event.hidden && optionTo('hide', goBack),
  ];
  return <OptionsMenu title={t(`type.${event.type}`)} options={options} />;
}
