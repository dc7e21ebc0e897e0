import { xor } from 'es-toolkit/array';
import { Chip, ChipRow, Segments } from '../components/index.js';
import { FieldShell, useField } from './FieldShell.jsx';

/** Chips for `options` (`{ value, label, icon }`). With `multiple`, the value is a list. */
export function ChoiceField({ form, name, options, multiple = false, ...shell }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <FieldShell error={error} {...shell}>
      <ChipRow role={multiple ? 'group' : 'radiogroup'} aria-label={shell.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={multiple ? value.includes(option.value) : value === option.value}
            onPress={() => onChange(multiple ? xor(value, [option.value]) : option.value)}
          />
        ))}
      </ChipRow>
    </FieldShell>
  );
}

export function SegmentField({ form, name, options, ...shell }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <FieldShell error={error} {...shell}>
      <Segments label={shell.label} options={options} value={value} onChange={onChange} />
    </FieldShell>
  );
}
