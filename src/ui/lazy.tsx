import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

/** A component whose code loads when it is first shown. Not React's `lazy`, which holds it back for 300 ms. */
export function lazily<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): (props: Props) => ReactElement | undefined {
  let known: ComponentType<Props> | undefined;
  return function Lazy(props) {
    const [Loaded, setLoaded] = useState(() => known);
    useEffect(() => {
      load().then(
        (component) => setLoaded(() => (known = component)),
        // Thrown from an update, it reaches the screen's error boundary.
        (error: unknown) =>
          setLoaded(() => {
            throw error;
          }),
      );
    }, []);
    return Loaded && <Loaded {...props} />;
  };
}
