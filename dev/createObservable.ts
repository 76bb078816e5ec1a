import { useSyncExternalStore } from "react";

export type Observable<Value> = {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
};

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** An observable that survives a reload of the preview. On a phone it lasts until the restart. */
export function createDevSetting<Value>(name: string, defaultValue: Value): Observable<Value> {
  const storage: Storage | undefined = globalThis.localStorage;
  const key = `dev/${name}`;
  const json = storage?.getItem(key);
  const setting = createObservable<Value>(json ? JSON.parse(json) : defaultValue);
  setting.subscribe(() => storage?.setItem(key, JSON.stringify(setting.getValue())));
  return setting;
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
