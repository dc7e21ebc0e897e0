import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FigureTile } from '@shared/components';
import { useUnread } from '../hooks/useThreadList.js';

export function UnreadTile() {
  const { t } = useTranslation('chat');
  const { count, isCapped } = useUnread();
  const linkTo = useLinkTo();
  return (
    <FigureTile
      label={t('unreadTile')}
      figure={isCapped ? `${count}+` : String(count ?? '–')}
      onPress={() => linkTo('/messages')}
    />
  );
}
