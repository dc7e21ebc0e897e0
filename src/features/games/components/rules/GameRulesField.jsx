import { formatSeconds, GAME_PRESETS, withoutTies } from '@rinkday/domain';
import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, ChipRow, Text } from '@shared/components';
import { FieldShell, useField } from '@shared/forms';
import { i18n } from '@shared/libs/i18n.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { space } from '@shared/theme';
import { deciderOf, RuleRows } from './RuleRows.jsx';

/** "3 × 15 min · 2:00 minors · ties stand" */
export function describeRules(rules) {
  const minutes = rules.periodSeconds.map((seconds) => seconds / 60);
  const lengths = uniq(minutes).length === 1 ? `${minutes.length} × ${minutes[0]}` : minutes.join(' + ');
  return joinFacts(
    i18n.t(rules.runningTime ? 'games:rules.brief.running' : 'games:rules.brief.periods', { lengths }),
    i18n.t('games:rules.brief.minors', { length: formatSeconds(rules.minorSeconds) }),
    rules.overtimeSeconds > 0 &&
      i18n.t('games:rules.brief.overtime', { minutes: rules.overtimeSeconds / 60 }),
    i18n.t(`games:rules.brief.${deciderOf(rules)}`),
  );
}

/** Game settings: a preset, and every detail for those who ask. Each change leaves them valid. */
export function RulesEditor({ rules: given, tiesOffered = true, startsOpen = false, onChange }) {
  const { t } = useTranslation('games');
  const [isOpen, setOpen] = useState(startsOpen);
  const allowed = (candidate) => (tiesOffered ? candidate : withoutTies(candidate));
  const rules = allowed(given);
  return (
    <View style={styles.editor}>
      <ChipRow role="radiogroup" aria-label={t('rules.presets')}>
        {Object.entries(GAME_PRESETS).map(([name, preset]) => (
          <Chip
            key={name}
            label={t(`rules.preset.${name}`)}
            selected={isEqual(allowed(preset), rules)}
            onPress={() => onChange(allowed(preset))}
          />
        ))}
      </ChipRow>
      <Text variant="caption" tone="muted">
        {describeRules(rules)}
      </Text>
      {isOpen ? (
        <RuleRows rules={rules} tiesOffered={tiesOffered} onChange={onChange} />
      ) : (
        <Button
          kind="secondary"
          icon="tune-variant"
          label={t('rules.adjust')}
          onPress={() => setOpen(true)}
        />
      )}
    </View>
  );
}

export function GameRulesField({ form, name, label, ...editor }) {
  const { t } = useTranslation('games');
  const { value, onChange, error } = useField(form, name);
  return (
    <FieldShell label={label ?? t('rules.title')} error={error}>
      <RulesEditor rules={value} onChange={onChange} {...editor} />
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.md },
});
