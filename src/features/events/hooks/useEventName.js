import { eventName } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';

export function useEventName() {
  const { t } = useTranslation('events');
  return (event) => eventName(event, t);
}
