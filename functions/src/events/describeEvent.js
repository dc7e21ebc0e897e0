import { daysOf, inZone, timeOf } from '@rinkday/domain';
import { t } from './texts.js';

const spellDay = ({ start, timeZone }) => inZone(start, timeZone).toFormat('ccc d LLL', { locale: 'en-US' });

function nameInSentence({ title, opponentName, type }, context) {
  const kind = (title && 'titled') || (opponentName && 'against') || type;
  return t(`inSentence.${kind}`, { title, opponent: opponentName, context });
}

/** The words that a notification's text can use of an event. */
export function describeEvent(event) {
  const start = { day: spellDay(event), time: timeOf(event.start, event.timeZone) };
  return {
    ...start,
    endTime: timeOf(event.end, event.timeZone),
    event: nameInSentence(event),
    newEvent: nameInSentence(event, 'new'),
    when: t(event.timeTbd ? 'dayOnly' : 'dayAndTime', start),
    where: event.rink ? t('where', { rink: event.rink }) : '',
    opponent: event.opponentName,
  };
}

/** A move names the day that players had in mind, since one practice is called like the next. */
export function describeMove({ before, after }) {
  if (spellDay(before) !== spellDay(after)) return { formerDay: spellDay(before) };
  return { context: after.timeTbd || daysOf(after).length > 1 ? 'otherwise' : 'sameDay' };
}
