import { COMMON_PENALTY_TYPES, formatSeconds, PENALTY_TYPES, SEVERITY_MINUTES } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, Text } from '@shared/components';
import { JerseyGrid } from './JerseyGrid.jsx';
import { PenaltySearch } from './PenaltySearch.jsx';

const OFFERED_SEVERITIES = [
  'minor',
  'doubleMinor',
  'major',
  'majorAndGame',
  'misconduct',
  'gameMisconduct',
  'penaltyShot',
];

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
  const offered = severity === 'benchMinor' ? 'minor' : severity;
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
      <Text variant="caption" tone="muted">
        {t(`penalty.effect.${severity}`, lengths)}
      </Text>
      <ChipRow role="radiogroup" aria-label={t('penalty.length')}>
        {OFFERED_SEVERITIES.map((value) => (
          <Chip
            key={value}
            label={t(`penalty.mark.${value}`)}
            selected={value === offered}
            onPress={() => onChange(classFor(value, playerId))}
          />
        ))}
      </ChipRow>
      {isSearching && <PenaltySearch onPick={pickType} onDismiss={() => setSearching(false)} />}
    </>
  );
}
