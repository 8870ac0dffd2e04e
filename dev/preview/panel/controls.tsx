import type { ReactElement, ReactNode } from 'react';

export function Section(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <section>
      <h2>{props.title}</h2>
      {props.children}
    </section>
  );
}

export function Row({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div>{children}</div>
    </div>
  );
}

interface ChoiceProps<Value> {
  label: string;
  /** The values by their captions. */
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

export function Choice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Row label={label}>
      {Object.entries(options).map(([caption, option]) => (
        <button key={caption} aria-pressed={option === value} onClick={() => onChange(option)}>
          {caption}
        </button>
      ))}
    </Row>
  );
}
