import { dayOf, isCancelled, shiftInstant } from '@rinkday/domain';
import { uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEventName } from '@features/events';
import { Avatar, Text } from '@shared/components';
import { formatAs, formatDate, formatDay, formatTime } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { size, space } from '@shared/theme';

const playerFacts = (t, { plays, position, birthDate, email, phone, guardians }) =>
  joinFacts(
    plays === false ? t('preview.staff') : position && t(`position.${position}`),
    birthDate && formatDate(birthDate),
    email ?? phone,
    ...guardians.map((guardian) => guardian.name ?? guardian.email),
  );

// With the year, since a misread year is the easiest mistake to overlook.
function describeWhen(t, { start, end, timeTbd }, timeZone) {
  const day = formatAs('ccc d LLL yyyy', start, timeZone);
  if (timeTbd) return joinFacts(day, t('preview.timeTbd'));
  if (!end) return joinFacts(day, formatTime(start, timeZone));
  const lastsDays = end >= shiftInstant(start, { days: 1 });
  const until = lastsDays ? formatDay(dayOf(end, timeZone)) : formatTime(end, timeZone);
  return joinFacts(day, t('preview.span', { from: formatTime(start, timeZone), until }));
}

function useWords(row, kind, timeZone) {
  const { t } = useTranslation('transfer');
  const nameOf = useEventName();
  if (row.action === 'skip') return { title: row.text, facts: [] };
  if (kind === 'roster') return { title: row.name, facts: [playerFacts(t, row)] };
  return {
    title: joinFacts(nameOf({ ...row, title: null }), row.title, isCancelled(row) && t('preview.cancelled')),
    facts: [describeWhen(t, row, timeZone), row.rink],
  };
}

/** What one row of the file would become, or why it is skipped. */
export function PreviewRow({ row, kind, timeZone, isCalendar }) {
  const { t } = useTranslation('transfer');
  const { title, facts } = useWords(row, kind, timeZone);
  const fields = uniq((row.changed ?? []).map((field) => t(`changed.${field}`))).join(', ');
  const lines = [
    ...facts.map((text) => ({ text, tone: 'muted' })),
    { text: fields && t('preview.changes', { fields }), tone: 'accent' },
    {
      text: row.movedFrom && t('preview.movedFrom', { when: describeWhen(t, row.movedFrom, timeZone) }),
      tone: 'accent',
    },
    ...row.remarks.map(({ reason, params }) => ({ text: t(reason, { ...params }), tone: 'warning' })),
  ].filter(({ text }) => text);

  return (
    <View accessible style={styles.row}>
      {Boolean(row.name) && <Avatar name={row.name} jersey={row.jersey} />}
      <View style={styles.fill}>
        <View style={styles.top}>
          <Text variant={row.action === 'skip' ? 'caption' : 'strong'} style={styles.fill}>
            {title}
          </Text>
          <Text variant="small" tone="muted">
            {t(isCalendar ? 'preview.entry' : 'preview.row', { row: row.row })}
          </Text>
        </View>
        {lines.map(({ text, tone }, index) => (
          <Text key={index} variant="caption" tone={tone}>
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  fill: { flex: 1 },
});
