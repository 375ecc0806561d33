import clamp from 'lodash-es/clamp';
import { createContext, use } from 'react';

// The windows that the row and the grid are drawn for. A larger one enlarges them in steps.
const WIDE = { width: 1280, height: 800 };
const TALL = { width: 800, height: 1180 };
const ZOOM_STEP = 0.25;

export interface MainLayout {
  /** All four band panels in a row or in two, or one at a time under tabs. */
  bands: 'row' | 'grid' | 'tabs';
  /** A window that is wider than high, but too narrow for a row, such as a phone on its side. */
  isSideways: boolean;
  /** Whether Amp and Room fit side by side. */
  isRoomy: boolean;
  /** A phone held upright, whose top bar has no room for More. */
  isNarrow: boolean;
  zoom: number;
  margin: number;
  gap: number;
  switchFontSize: number;
  knobSize: number;
  bandKnobSize: number;
  rotorSize: number;
}

function bandArrangement(width: number, height: number): MainLayout['bands'] {
  if (width >= 700 && height >= 1100 && height > width) return 'grid';
  return width >= 1000 && height >= 500 ? 'row' : 'tabs';
}

/** The largest whole size within these bounds that takes no more than the room there is. */
const fit = (smallest: number, largest: number, ...room: number[]) =>
  Math.floor(clamp(Math.min(...room), smallest, largest));

/** Each size is what remains of the window once the words and the other controls have their share. */
export function mainLayout(windowWidth: number, windowHeight: number): MainLayout {
  const design = windowHeight > windowWidth ? TALL : WIDE;
  const fullZoom = Math.min(windowWidth / design.width, windowHeight / design.height);
  const zoom = Math.max(1, Math.floor(fullZoom / ZOOM_STEP) * ZOOM_STEP);
  const width = windowWidth / zoom;
  const height = windowHeight / zoom;
  const bands = bandArrangement(width, height);
  const isSideways = bands === 'tabs' && width >= 560 && width > height;
  const isAiry = bands !== 'tabs' && (bands === 'grid' || width >= 1200);
  const frame = {
    bands,
    isSideways,
    isRoomy: width >= 720,
    isNarrow: width < 480,
    zoom,
    margin: isAiry ? 20 : 10,
    gap: isAiry ? 12 : 7,
    switchFontSize: fit(16, 22, width / 19),
  };

  if (bands === 'row') {
    const knobSize = fit(42, 52, (height - 520) / 4, width / 22);
    const rotorSize = fit(80, 170, height - 452 - 4 * knobSize, width / 4 - 150);
    return { ...frame, knobSize, bandKnobSize: knobSize, rotorSize };
  }
  if (bands === 'grid') {
    const bandKnobSize = fit(52, 96, (height - 440) / 14);
    return {
      ...frame,
      knobSize: 52,
      bandKnobSize,
      rotorSize: fit(100, 400, (height - 900) / 2.4, width / 2 - 200),
    };
  }
  if (isSideways) {
    const knobSize = fit(42, 52, height / 11);
    return {
      ...frame,
      knobSize,
      bandKnobSize: fit(44, 68, height / 9, width / 11),
      rotorSize: fit(50, 110, width / 8 - 18),
    };
  }
  return {
    ...frame,
    knobSize: fit(42, 56, height / 19, width / 8),
    bandKnobSize: fit(46, 80, height / 15.5, width / 6),
    rotorSize: fit(56, 150, (height - 634) / 3, width / 4 - 24),
  };
}

export const MainLayoutContext = createContext(mainLayout(WIDE.width, WIDE.height));

export const useMainLayout = () => use(MainLayoutContext);
