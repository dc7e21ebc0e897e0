import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, RowGroup, Sheet } from '@shared/components';
import { useSeasonName } from '../hooks/useSeasonName.js';
import { SeasonRow } from './ResultLists.jsx';

/** One season or the career. A tap on the season that is showing offers the others. */
export function SeasonPicker({ seasons, season, isCareer, onSeason, onCareer }) {
  const { t } = useTranslation('stats');
  const name = useSeasonName()(season);
  const [isOpen, setOpen] = useState(false);
  const hasOthers = seasons.length > 1;
  const opens = hasOthers && !isCareer;

  function choose(chosen) {
    setOpen(false);
    onSeason(chosen);
  }

  return (
    <>
      <ChipRow role="radiogroup" aria-label={t('season.label')}>
        <Chip
          label={name}
          aria-label={opens ? t('season.choose', { season: name }) : name}
          icon={hasOthers ? 'chevron-down' : undefined}
          selected={!isCareer}
          onPress={() => (opens ? setOpen(true) : onSeason(season))}
        />
        <Chip label={t('season.career')} selected={isCareer} onPress={onCareer} />
      </ChipRow>
      {isOpen && (
        <Sheet title={t('season.label')} onClose={() => setOpen(false)}>
          <RowGroup>
            {seasons.map((option) => (
              <SeasonRow key={option.key} season={option} onPress={() => choose(option)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
