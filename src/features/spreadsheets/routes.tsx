import { lazy, Suspense, type ReactElement } from 'react';

function lazily(name: 'ImportScreen' | 'ExportScreen'): () => ReactElement {
  const Screen = lazy(async () => ({ default: (await import('./screens'))[name] }));
  return function Route() {
    return (
      <Suspense>
        <Screen />
      </Suspense>
    );
  };
}

export const ImportRoute: () => ReactElement = lazily('ImportScreen');
export const ExportRoute: () => ReactElement = lazily('ExportScreen');
