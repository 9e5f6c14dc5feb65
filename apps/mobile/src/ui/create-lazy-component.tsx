import { startTransition, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { ComponentLoader } from '../platform/navigation/feature';

/** Unlike React.lazy, which caches a failed import for good, this downloads again on the next mount. */
export function createLazyComponent<Props extends object>(
  load: ComponentLoader<Props>,
  placeholder?: ReactNode,
) {
  let cachedModule: { default: ComponentType<Props> } | undefined;

  return function LazyComponent(props: Props) {
    const [loadedModule, setLoadedModule] = useState(cachedModule);
    const [loadError, setLoadError] = useState<Error>();

    useEffect(() => {
      load().then(
        (importedModule) => {
          cachedModule ??= importedModule;
          // A transition yields, so the tap that opened the screen is painted first.
          startTransition(() => setLoadedModule(cachedModule));
        },
        (cause: unknown) => setLoadError(new Error('Failed to load a component', { cause })),
      );
    }, []);

    if (loadError) throw loadError;
    return loadedModule ? <loadedModule.default {...props} /> : placeholder;
  };
}
