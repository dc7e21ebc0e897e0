import { COMMON_PENALTY_TYPES, formatSeconds, PENALTY_TYPES, SEVERITY_MINUTES } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, Segments, Text } from '@shared/components';
import { JerseyGrid } from './JerseyGrid.jsx';
import { PenaltySearch } from './PenaltySearch.jsx';

const OFFERED_SEVERITIES = ['minor', 'doubleMinor', 'major', 'misconduct', 'gameMisconduct', 'penaltyShot'];

const OFFERED_AS = { benchMinor: 'minor', majorAndGame: 'major' };

function classFor(severity, playerId) {
  const isMinor = severity === 'minor' || severity === 'benchMinor';
  const minor = playerId ? 'minor' : 'benchMinor';
  return { severity: isMinor ? minor : severity, minutes: SEVERITY_MINUTES[severity] };
}

export function PenaltyFields({ match: { summary }, bench, playerIds, draft, onChange }) {
  const { t } = useTranslation('games');
  const [isSearching, setSearching] = useState(false);
  const { playerId, penaltyTypeCode, severity } = draft;
  const { minorSeconds, majorSeconds, misconductSeconds } = summary.rules;
  const lengths = {
    minor: formatSeconds(minorSeconds),
    major: formatSeconds(majorSeconds),
    misconduct: formatSeconds(misconductSeconds),
  };
  const offered = OFFERED_AS[severity] ?? severity;
  const chosen = PENALTY_TYPES.find(({ code }) => code === penaltyTypeCode);
  // A rare call stands alone, which brings its length into view on a small phone.
  const types = !chosen || COMMON_PENALTY_TYPES.includes(chosen) ? COMMON_PENALTY_TYPES : [chosen];

  function pickType(type) {
    // Whoever serves a bench minor is not charged with it.
    const offenderId = type.severity === 'benchMinor' ? null : playerId;
    onChange({
      playerId: offenderId,
      penaltyTypeCode: type.code,
      ...classFor(type.sendsOff ? 'majorAndGame' : type.severity, offenderId),
    });
  }

  return (
    <>
      <JerseyGrid
        bench={bench}
        playerIds={[...playerIds, playerId]}
        markOf={(id) => id === playerId}
        nobody={{ label: t('penalty.bench'), icon: 'account-group-outline' }}
        onPick={(id) => onChange({ playerId: id, ...classFor(severity, id) })}
      />
      <ChipRow>
        {types.map((type) => (
          <Chip
            key={type.code}
            label={t(`penaltyType.${type.code}`)}
            selected={type.code === penaltyTypeCode}
            onPress={() => pickType(type)}
          />
        ))}
        <Button
          compact
          kind="secondary"
          icon="magnify"
          label={t('penalty.otherType')}
          onPress={() => setSearching(true)}
        />
      </ChipRow>
      <Segments
        label={t('penalty.length')}
        options={OFFERED_SEVERITIES.map((value) => ({ value, label: t(`penalty.mark.${value}`) }))}
        value={offered}
        onChange={(value) => onChange(classFor(value, playerId))}
      />
      {offered === 'major' && (
        <ChipRow>
          <Chip
            role="checkbox"
            icon={severity === 'major' ? 'plus' : 'check'}
            label={t('penalty.sendsOff')}
            selected={severity !== 'major'}
            onPress={() => onChange(classFor(severity === 'major' ? 'majorAndGame' : 'major', playerId))}
          />
        </ChipRow>
      )}
      <Text variant="caption" tone="muted">
        {t(`penalty.effect.${severity}`, lengths)}
      </Text>
      {isSearching && <PenaltySearch onPick={pickType} onDismiss={() => setSearching(false)} />}
    </>
  );
}
