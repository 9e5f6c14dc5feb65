import { createLazyComponent } from '../ui/create-lazy-component';
import { ErrorBoundary } from './error-boundary';
import { features } from './features';

const overlays = features
  .flatMap((feature) => feature.overlays ?? [])
  .map((load) => createLazyComponent(load));

export function Overlays() {
  return overlays.map((Overlay, index) => (
    <ErrorBoundary key={index} source="Overlay">
      <Overlay />
    </ErrorBoundary>
  ));
}
