import type { Engine } from '@clinic-photos/sync';

/** Makes one value for each engine, on first use, for things that outlive any screen. */
export function perEngine<Value>(create: (engine: Engine) => Value): (engine: Engine) => Value {
  const values = new WeakMap<Engine, Value>();
  return (engine) => {
    const value = values.get(engine) ?? create(engine);
    values.set(engine, value);
    return value;
  };
}
