import { formatSeconds, MOST_PERIODS, RULE_LIMITS, withoutTies } from '@rinkday/domain';
import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { RowGroup, Segments, SwitchRow } from '@shared/components';
import { FieldShell } from '@shared/forms';
import { periodName } from '../../utils/wording.js';
import { StepperRow } from './StepperRow.jsx';

const MINUTE = 60;
const USUAL_OVERTIME = 5 * MINUTE;

/** What settles a game that is still level. */
export const deciderOf = (rules) =>
  (rules.tiesAllowed && 'tie') || (rules.shootoutRounds > 0 ? 'shootout' : 'suddenDeath');

const DECIDERS = {
  tie: () => ({ tiesAllowed: true, shootoutRounds: 0 }),
  shootout: () => withoutTies({ tiesAllowed: true }),
  suddenDeath: (rules) => ({
    tiesAllowed: false,
    shootoutRounds: 0,
    overtimeSeconds: rules.overtimeSeconds || USUAL_OVERTIME,
  }),
};

export function RuleRows({ rules, tiesOffered, onChange }) {
  const { t } = useTranslation('games');
  const { periodSeconds } = rules;
  const decider = deciderOf(rules);
  const change = (changes) => onChange({ ...rules, ...changes });
  const bind = (name) => ({
    title: t(`rules.${name}`),
    value: rules[name],
    onChange: (value) => change({ [name]: value }),
  });
  const setPeriods = (count, lengthOf) => change({ periodSeconds: range(count).map(lengthOf) });
  const deciders = Object.keys(DECIDERS).filter((name) => tiesOffered || name !== 'tie');

  return (
    <>
      <RowGroup>
        <StepperRow
          title={t('rules.periods')}
          value={periodSeconds.length}
          limits={[1, MOST_PERIODS]}
          onChange={(count) => setPeriods(count, (index) => periodSeconds[index] ?? periodSeconds.at(-1))}
        />
        {periodSeconds.map((seconds, changed) => (
          <StepperRow
            key={changed}
            title={periodName(rules, changed + 1)}
            value={seconds}
            limits={RULE_LIMITS.periodSeconds}
            step={MINUTE}
            format={formatSeconds}
            // Later periods of the same length follow, so three equal periods take one row to set.
            onChange={(length) =>
              setPeriods(periodSeconds.length, (index) =>
                index >= changed && periodSeconds[index] === seconds ? length : periodSeconds[index],
              )
            }
          />
        ))}
        <SwitchRow {...bind('runningTime')} subtitle={t('rules.runningTimeHint')} />
      </RowGroup>
      <RowGroup>
        {['minorSeconds', 'majorSeconds', 'misconductSeconds'].map((name) => (
          <StepperRow
            key={name}
            {...bind(name)}
            limits={RULE_LIMITS[name]}
            step={MINUTE / 2}
            format={formatSeconds}
          />
        ))}
        <SwitchRow {...bind('shorthandedGoalEndsMinor')} />
      </RowGroup>
      <RowGroup>
        <StepperRow
          {...bind('overtimeSeconds')}
          limits={[decider === 'suddenDeath' ? MINUTE : 0, RULE_LIMITS.overtimeSeconds[1]]}
          step={MINUTE}
          format={(seconds) => (seconds > 0 ? formatSeconds(seconds) : t('rules.none'))}
        />
        {rules.overtimeSeconds > 0 && <StepperRow {...bind('overtimeSkaters')} limits={[3, 5]} />}
      </RowGroup>
      <FieldShell label={t('rules.decider')}>
        <Segments
          label={t('rules.decider')}
          options={deciders.map((value) => ({ value, label: t(`rules.deciders.${value}`) }))}
          value={decider}
          onChange={(name) => change(DECIDERS[name](rules))}
        />
      </FieldShell>
      {decider === 'shootout' && (
        <RowGroup>
          <StepperRow {...bind('shootoutRounds')} limits={[1, 5]} />
        </RowGroup>
      )}
    </>
  );
}
