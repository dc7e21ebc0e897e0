import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { askToConfirm, showError, showToast } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { linkToEntry, useCalendarLinks } from '../store/calendarLinks.js';
import { calendarEntryOf } from '../utils/calendarEntry.js';

export function useAddToPhoneCalendar(event, team) {
  const { t } = useTranslation('events');
  const { calendar, openSettings } = useServices();
  const { uid } = useSession();
  const navigation = useNavigation();
  const addAll = { label: t('phone.addAll'), onPress: () => navigation.navigate('CalendarFeed') };
  const isAdded = useCalendarLinks(({ links }) => event.id in links);

  async function explainDenial() {
    const question = { title: t('phone.deniedTitle'), text: t('phone.deniedText') };
    if (await askToConfirm({ ...question, confirmLabel: t('action.openSettings') })) openSettings();
  }

  const { mutate } = useMutation({
    // A second tap waits for the first, and so finds its entry.
    scope: { id: 'phoneCalendar' },
    async mutationFn() {
      if (!(await calendar.requestAccess())) return void explainDenial();
      const entry = calendarEntryOf(event, team);
      const { entryId } = useCalendarLinks.getState().links[event.id] ?? {};
      const wasThere = entryId && (await calendar.update(entryId, entry));
      linkToEntry(event, wasThere ? entryId : await calendar.add(entry), uid);
      showToast(t(wasThere ? 'phone.alreadyAdded' : 'phone.added'), addAll);
    },
    onError: showError,
  });
  return { isAdded, add: () => mutate() };
}
