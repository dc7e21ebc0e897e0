import timeZonesNames from '@vvo/tzdb/time-zones-names.json';
import { SelectField } from './SelectField.jsx';

// Hermes cannot list time zones itself.
const ZONES = timeZonesNames.map((value) => {
  const [region, ...place] = value.replaceAll('_', ' ').split('/');
  return { value, label: place.reverse().join(', ') || region, detail: region };
});

export function TimeZoneField(props) {
  return <SelectField options={ZONES} {...props} />;
}
