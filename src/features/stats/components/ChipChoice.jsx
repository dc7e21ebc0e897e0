import { Chip, ChipRow } from '@shared/components';

export const ChipChoice = ({ label, values, labelOf, value, onChange }) => (
  <ChipRow scrolls role="radiogroup" aria-label={label}>
    {values.map((option) => (
      <Chip
        key={option}
        label={labelOf(option)}
        selected={option === value}
        onPress={() => onChange(option)}
      />
    ))}
  </ChipRow>
);
