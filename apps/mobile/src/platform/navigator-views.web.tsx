import type { CSSProperties } from 'react';
import type { NavigatorView } from './navigator-views';

// On the web the navigators' own views only show one screen of several, but each measures the page
// and wraps its screens in some 25 components, which React passes through with every update.

const shown: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};

function viewThatHidesBy(style: CSSProperties): NavigatorView {
  const hidden = { ...shown, ...style };
  return ({ state, descriptors }) => (
    <>
      {state.routes.map(({ key }, index) => (
        <div
          key={key}
          aria-hidden={index !== state.index}
          style={index === state.index ? shown : hidden}
        >
          {descriptors[key]?.render()}
        </div>
      ))}
    </>
  );
}

export const stackView = viewThatHidesBy({ display: 'none' });

/** A hidden tab keeps its layout, so it comes back at once. Safari before 18 knows only `visibility`. */
export const tabsView = viewThatHidesBy({ contentVisibility: 'hidden', visibility: 'hidden' });
