import { use, useId, type ReactNode } from 'react';
import { Locked } from './locked.ts';

interface ChipsProps<Value> {
  label: string;
  options: [Value, string][];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of one, as radio buttons that look like the app's chips. */
export function Chips<Value>({ label, options, value, onChange }: ChipsProps<Value>): ReactNode {
  const group = useId();
  return (
    <fieldset className="field" disabled={use(Locked)}>
      <legend>{label}</legend>
      <div className="row">
        {options.map(([option, name]) => (
          <label key={name} className="chip">
            <input
              type="radio"
              name={group}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {name}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
