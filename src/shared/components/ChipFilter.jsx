import { useViewChoice } from '../hooks/index.js';
import { Chip, ChipRow } from './Chip.jsx';

/** A line of exclusive `options`, each `{ value, label }`, that narrows a list. */
export function ChipFilter({ label, options, value, onChange, scrolls = true }) {
  const [shown, choose] = useViewChoice(value, onChange);
  return (
    <ChipRow scrolls={scrolls} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === shown}
          onPress={() => choose(option.value)}
        />
      ))}
    </ChipRow>
  );
}
