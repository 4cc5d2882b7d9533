import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

type Load<Code> = () => Promise<Code>;

const loaded = new WeakMap<Load<unknown>, unknown>();

/** Loads code ahead of its use, so that `useLoaded` has it at once. */
export async function preload<Code>(load: Load<Code>): Promise<Code> {
  const code = await load();
  loaded.set(load, code);
  return code;
}

/** Undefined until the code is there. Not React's `lazy`, which holds a screen back for 300 ms. */
export function useLoaded<Code>(load: Load<Code>): Code | undefined {
  const [code, setCode] = useState(() => loaded.get(load) as Code | undefined);
  useEffect(() => {
    if (code) return;
    preload(load).then(
      (arrived) => setCode(() => arrived),
      // Thrown from an update, it reaches the screen's error boundary.
      (error: unknown) =>
        setCode(() => {
          throw error;
        }),
    );
  }, [load, code]);
  return code;
}

/** A component whose code loads when it is first shown. */
export function lazily<Props extends object>(
  load: Load<ComponentType<Props>>,
): (props: Props) => ReactElement | undefined {
  return function Lazy(props) {
    const Loaded = useLoaded(load);
    return Loaded && <Loaded {...props} />;
  };
}
