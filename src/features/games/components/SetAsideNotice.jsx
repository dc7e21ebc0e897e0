import { choosesSheet, isOpenForScoring, replayLog } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, RowGroup, Section, Sheet, Text } from '@shared/components';
import { useSession } from '@shared/session';
import { useRecorderName } from '../hooks/useRecorderName.js';
import { useChooseSheet } from '../services/gameMutations.js';
import { sheetsTable } from '../utils/tables.js';
import { EntryRow } from './entry/EntryRow.jsx';
import { FigureTable } from './FigureTable.jsx';

function Comparison({ match, sheet: { sheetId, entries }, onClose }) {
  const { t } = useTranslation('games');
  const { game, log, summary } = match;
  const chooseSheet = useChooseSheet();
  const mayChoose = choosesSheet(useSession().access, game) && isOpenForScoring(game);
  const other = replayLog(game, { ...log, activeSheetId: sheetId });
  const missed = [...other.plays, ...(other.shootout?.attempts ?? [])].filter(
    (play) => play.kind !== 'shot' && entries.some(({ clientId }) => clientId === play.clientId),
  );
  const chooser = game.leagueId ? 'sheets.askOrganizer' : 'sheets.askHomeCoach';
  const footer = mayChoose && (
    <Button
      label={t('sheets.choose')}
      busy={chooseSheet.isPending}
      onPress={() => chooseSheet.attempt({ gameId: game.id, sheetId })}
    />
  );

  return (
    <Sheet title={t('sheets.title')} footer={footer} onClose={onClose}>
      <FigureTable
        label={t('sheets.title')}
        table={sheetsTable({ counted: summary, other })}
        cellWidth={64}
      />
      {missed.length > 0 && (
        <Section title={t('sheets.missed')}>
          <RowGroup>
            {missed.map((play) => (
              <EntryRow key={play.id} match={match} play={play} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Text variant="caption" tone="muted">
        {`${t('sheets.advice')} ${t(mayChoose ? 'sheets.bothKept' : chooser)}`}
      </Text>
    </Sheet>
  );
}

/** A sheet with entries that do not count. One that is `toldOnce` goes away when it has been looked at. */
export function SetAsideNotice({ match, sheet, toldOnce }) {
  const { t } = useTranslation('games');
  const name = useRecorderName(sheet.recorderId);
  const [state, setState] = useState('unread');
  return (
    <>
      {!(toldOnce && state === 'read') && (
        <Notice
          tone="warning"
          text={t('sheets.setAside', { name, count: sheet.entries.length })}
          action={{ label: t('sheets.compare'), onPress: () => setState('open') }}
        />
      )}
      {state === 'open' && <Comparison match={match} sheet={sheet} onClose={() => setState('read')} />}
    </>
  );
}
