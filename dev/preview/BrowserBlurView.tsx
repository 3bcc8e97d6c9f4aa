import type {ReactElement} from 'react';

export function BrowserBlurView(): ReactElement {
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        backdropFilter: 'blur(28px) saturate(1.6)',
      }}
    />
  );
}
