import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@shared/components';
import { useWriteTo } from '../hooks/useWriteTo.js';

/** Opens the direct thread with someone. Other props are the Button's. */
export function MessageButton({ userId, ...props }) {
  const { t } = useTranslation('chat');
  const writeTo = useWriteTo(userId);
  return writeTo && <Button kind="secondary" {...writeTo} label={t('message')} {...props} />;
}

/** The same as an icon, for a row that shows their `name`. */
export function MessageIconButton({ userId, name }) {
  const writeTo = useWriteTo(userId, name);
  return writeTo && <IconButton tone="muted" {...writeTo} />;
}
