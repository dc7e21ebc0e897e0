import { formatStat } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';

/** A screen reader cannot look up at a column's heading, so it hears "Goals 3, Assists 2". */
export function useSpokenFigures() {
  const { t } = useTranslation('stats');
  return (columns, line) =>
    columns
      .map((column) =>
        t('table.figure', { column: t(`column.${column}.long`), figure: formatStat(column, line) }),
      )
      .join(', ');
}
