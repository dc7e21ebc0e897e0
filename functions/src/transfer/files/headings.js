import { foldText } from '@rinkday/domain';
import { mapValues, sortBy } from 'es-toolkit';

const EMAIL = 'email emailaddress mail courriel emailadresse epost epostadresse sahkoposti';
const PHONE =
  'mobile cell cellphone mobilephone mobilenumber phone phonenumber phone# telephone tel telefon mobil handy puhelin';
const GUARDIAN = 'parent guardian parentguardian contact eltern foresatt rodic malsman huoltaja';

const guardianHeadings = (numbers, details) =>
  GUARDIAN.split(' ')
    .flatMap((who) => numbers.flatMap((number) => details.split(' ').map((detail) => who + number + detail)))
    .join(' ');

// Headings without case, accents, spaces or punctuation. Of two that fit a field, the earlier wins.
const HEADINGS = {
  roster: {
    id: 'rinkdayid',
    name: 'fullname playername name player membername member athlete skater joueur nom spieler jmeno meno hrac navn namn nimi',
    firstName:
      'firstname first playerfirstname fname givenname forename prenom vorname krestnijmeno fornavn fornamn etunimi',
    lastName:
      'lastname last playerlastname lname surname familyname nomdefamille nachname prijmeni priezvisko etternavn efternamn sukunimi',
    jersey:
      'jerseynumber jersey jersey# jerseyno sweater sweaternumber sweater# sweaterno shirt shirt# shirtno uniform# shirtnumber uniformnumber playernumber player# ' +
      'trikotnummer ruckennummer cislodresu draktnummer trojnummer pelinumero number no num nr numero nummer cislo #',
    position:
      'position pos positions primaryposition preferredposition playerposition pozice post pozicia posisjon pelipaikka',
    birthDate:
      'birthdate dateofbirth dob birthday born datedenaissance geburtsdatum geburtstag datumnarozeni datumnarodenia ' +
      'fodselsdato fodelsedatum syntymaaika',
    email: `${EMAIL} playeremail email1`,
    phone: `${PHONE} playerphone phone1`,
    guardianName: `${guardianHeadings(['1', '', 's'], 'name navn')} parent parent1 guardian guardian1 parentguardian`,
    guardianEmail: guardianHeadings(['1', '', 's'], EMAIL),
    guardianPhone: guardianHeadings(['1', '', 's'], PHONE),
    secondGuardianName: `${guardianHeadings(['2'], 'name navn')} parent2 guardian2`,
    secondGuardianEmail: guardianHeadings(['2'], EMAIL),
    secondGuardianPhone: guardianHeadings(['2'], PHONE),
    role: 'role roles rolle',
  },
  schedule: {
    id: 'rinkdayid gameid eventid uid id game# gameno gamenumber spielnummer',
    date: 'startdate date gamedate eventdate datetime dateandtime startdatetime startdatum datum dato paivamaara pvm when day',
    time: 'starttime time gametime start starts puckdrop faceoff icetime from heure startzeit uhrzeit zeit beginn cas zacatek starttid tid aika klo',
    endDate: 'enddate enddatum sluttdato',
    endTime: 'endtime end ends enddatetime finish until to fin endzeit ende konec slutt sluttid',
    duration: 'duration length minutes durationminutes duree dauer',
    timeZone: 'timezone tz',
    type: 'eventtype type kind activity gametype spieltyp typ art',
    title:
      'title eventname summary subject matchup name event game match fixture eventtitle what titel nazev',
    opponent:
      'opponent opponentname opponents opposition opp opposingteam vs versus against opponentteam team2name adversaire gegner souper motstander motstandare vastustaja',
    side: 'homeoraway homeaway ha homevisitor hv ishome homegame team1ishome side heimspiel heimauswarts',
    homeTeam:
      'hometeam hometeamname home host receveur local heim heimmannschaft domaci hjemmelag hemmalag koti',
    awayTeam:
      'awayteam awayteamname away roadteam visiting visitor visitors visitingteam visitorteam guest visiteur gast gastmannschaft hoste hostia bortelag bortalag vieras',
    firstTeam: 'team1 team1name teama team1id team teamname',
    secondTeam: 'team2 teamb team2id',
    rink:
      'arena arenaname venue venuename locationname location facility facilityname rink rinkname arenarink rinkarena locationrink rinklocation ' +
      'gamelocation site place where lieu spielort eishalle halle ort gelanderaumlichkeiten stadion misto sted plats paikka',
    pad: 'locationdetails pad sheet surface',
    address: 'address locationaddress adresse adresa',
    note: 'note notes comment comments description details info infoszumspiel bemerkung poznamka',
    status: 'status gamestatus cancelled canceled',
  },
};

const MEANINGS = mapValues(
  HEADINGS,
  (fields) =>
    new Map(
      Object.entries(fields).flatMap(([field, headings]) =>
        headings.split(' ').map((heading, rank) => [heading, { field, rank }]),
      ),
    ),
);

const headingKey = (heading) =>
  foldText(heading.slice(0, 100)).replace(/\(.*?\)|\[.*?\]|[^\p{L}\p{N}#]/gu, '');

/** The field of each heading, or null. No field is given twice, and an empty column gives way to a filled one. */
export function recogniseHeadings(kind, headings, isFilled = () => true) {
  const fields = headings.map(() => null);
  const known = headings
    .map((heading, index) => ({ index, ...MEANINGS[kind].get(headingKey(heading)) }))
    .filter(({ field }) => field);
  for (const { index, field } of sortBy(known, [(column) => (isFilled(column.index) ? 0 : 1), 'rank'])) {
    // Beside "Arena", a second such column names the sheet of ice.
    const free = [field, field === 'rink' && 'pad'].find((option) => option && !fields.includes(option));
    fields[index] = free ?? null;
  }
  return fields;
}
