// What a browser's tab keeps over a reload. A phone has no reload, and starts afresh.

export function rememberInTab(_key: string, _value: unknown): void {}

export function recallFromTab<Value>(_key: string): Value | null {
  return null;
}
