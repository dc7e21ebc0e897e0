import { foldText } from '@rinkday/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ChipRow } from '@shared/components';
import { FieldShell, TextField } from '@shared/forms';
import { useKnownRinks } from '@features/events/services/eventQueries.js';

const MOST_OFFERED = 3;

/** The rink, with the team's usual ones to tap instead of typing. */
export function RinkField({ form }) {
  const { t } = useTranslation('events');
  const [teamId, typed] = useWatch({ control: form.control, name: ['teamId', 'rink'] });
  const offered = useKnownRinks(teamId)
    .filter((rink) => rink !== typed && foldText(rink).includes(foldText(typed ?? '')))
    .slice(0, MOST_OFFERED);
  return (
    <FieldShell>
      <TextField
        form={form}
        name="rink"
        label={t('form.rink')}
        optional
        placeholder={t('form.rinkExample')}
        autoCapitalize="words"
      />
      {offered.length > 0 && (
        <ChipRow role="group" aria-label={t('form.usedRinks')}>
          {offered.map((rink) => (
            <Button
              key={rink}
              compact
              kind="secondary"
              icon="history"
              label={rink}
              style={styles.rink}
              onPress={() => form.setValue('rink', rink, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  rink: { maxWidth: '100%' },
});
