import { Schedule } from './Schedule.jsx';

export const EventsTab = ({ team, Mark }) => <Schedule teamIds={[team.id]} Mark={Mark} />;
