import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, RowGroup, Sheet } from '@shared/components';
import { useViewChoice } from '@shared/hooks';
import { useSeasonName } from '../hooks/useSeasonName.js';
import { SeasonRow } from './ResultLists.jsx';

/** One season or the career. A tap on the season that is showing offers the others. */
export function SeasonPicker({ seasons, season, isCareer, onSeason, onCareer }) {
  const { t } = useTranslation('stats');
  const name = useSeasonName()(season);
  const [isOpen, setOpen] = useState(false);
  const [showsCareer, switchTo] = useViewChoice(isCareer, (career) =>
    career ? onCareer() : onSeason(season),
  );
  const hasOthers = seasons.length > 1;
  const opens = hasOthers && !showsCareer;
  const sheet = useRef(null);
  const choose = (chosen) => sheet.current.close(() => onSeason(chosen));

  return (
    <>
      <ChipRow role="radiogroup" aria-label={t('season.label')}>
        <Chip
          label={name}
          aria-label={opens ? t('season.choose', { season: name }) : name}
          icon={hasOthers ? 'chevron-down' : undefined}
          selected={!showsCareer}
          onPress={() => (opens ? setOpen(true) : switchTo(false))}
        />
        <Chip label={t('season.career')} selected={showsCareer} onPress={() => switchTo(true)} />
      </ChipRow>
      {isOpen && (
        <Sheet ref={sheet} title={t('season.label')} onClose={() => setOpen(false)}>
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
