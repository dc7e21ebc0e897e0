import { useTranslation } from 'react-i18next';

export function useSeasonName() {
  const { t } = useTranslation('stats');
  return ({ name, playoffs }) => (playoffs ? t('season.playoffsOf', { name }) : name);
}
