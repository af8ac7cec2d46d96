import type {ComponentProps, ReactNode} from 'react';

import styles from './controls.module.css';

interface CardProps {
  title: string;
  caption: string;
  /** Replaces `caption`. */
  errorMessage?: string | null;
  children: ReactNode;
}

export function Card({title, caption, errorMessage, children}: CardProps) {
  return (
    <section className={styles.card}>
      <h2>{title}</h2>
      {errorMessage ? <p role="alert">{errorMessage}</p> : <p>{caption}</p>}
      {children}
    </section>
  );
}

export function ControlFieldset(props: ComponentProps<'fieldset'>) {
  return <fieldset className={styles.buttonGroup} {...props} />;
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SwitchField({label, value, onChange}: FieldProps<boolean>) {
  return (
    <label className={styles.field}>
      {label}
      <input type="checkbox" role="switch" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

interface SelectFieldProps<Value> extends FieldProps<Value> {
  options: Value[];
}

export function SelectField<Value extends string>({label, value, options, onChange}: SelectFieldProps<Value>) {
  return (
    <label className={styles.field}>
      {label}
      {/* The cast is safe because the element offers only the values of `options`. */}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
