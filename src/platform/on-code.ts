/** For a `catch`: answers with `value` where a native module rejects with `code`, and passes any other error on. */
export function onCode<const Value>(code: string, value: Value): (error: { code?: string }) => Value {
  return (error) => {
    if (error.code === code) return value;
    throw error;
  };
}
