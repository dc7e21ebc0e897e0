import { dayOf, inZone } from '@rinkday/domain';
import { range } from 'es-toolkit/math';
import { Info } from 'luxon';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MonthGrid, Sheet } from '@shared/components';
import { useNow } from '@shared/hooks';
import { OptionGrid } from './OptionGrid.jsx';

const YEARS_BACK = 90;
const MONTHS = Info.months('short', { locale: 'en-US' }).map((label, index) => ({ value: index + 1, label }));

const yearsUpTo = (day) =>
  range(YEARS_BACK)
    .map((ago) => inZone(day, 'utc').year - ago)
    .map((value) => ({ value, label: value }));

/** Picks a day, as YYYY-MM-DD. One that `isLongAgo` is asked for by year and month first. */
export function DaySheet({ title, value, isLongAgo = false, pick, close }) {
  const { t } = useTranslation();
  const today = dayOf(useNow());
  const [shownDay, setShownDay] = useState(value ?? today);
  const [[unit, ...laterUnits], setUnitsToAsk] = useState(isLongAgo ? ['year', 'month'] : []);
  const sheet = useRef(null);

  function narrow(number) {
    setShownDay(
      inZone(shownDay, 'utc')
        .set({ [unit]: number })
        .toISODate(),
    );
    setUnitsToAsk(laterUnits);
  }

  return (
    <Sheet ref={sheet} title={title} onClose={close}>
      <View style={styles.room}>
        {unit ? (
          <OptionGrid
            label={t(`picker.${unit}`)}
            columns={unit === 'year' ? 5 : 3}
            options={unit === 'year' ? yearsUpTo(today) : MONTHS}
            value={value && inZone(value, 'utc')[unit]}
            onChange={narrow}
          />
        ) : (
          <MonthGrid
            day={shownDay}
            picked={value}
            today={today}
            onPick={(day) => sheet.current.close(() => pick(day))}
            onTurn={setShownDay}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // As tall as a month of six weeks, so that the arrows stay under the thumb.
  room: { minHeight: 362 },
});
