import { RowGroup, SwitchRow } from '../components/index.js';
import { FieldShell, useField } from './FieldShell.jsx';

export function SwitchField({ form, name, label, hint }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <FieldShell error={error}>
      <RowGroup>
        <SwitchRow title={label} subtitle={hint} value={value} onChange={onChange} />
      </RowGroup>
    </FieldShell>
  );
}
