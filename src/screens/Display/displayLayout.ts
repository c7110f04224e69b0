/** Divides the window among the parts of the Display. Uses no React. */
import type {Size, TextBox} from '../../components/timer/clockFont';

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

interface Rect extends Size {
  left: number;
  top: number;
}

/** A coloured area. `padding` keeps its content, of size `content`, in the safe area. */
export interface Region {
  frame: Rect;
  padding: Insets;
  content: Size;
}

export type FaceKind = 'clock' | 'word' | 'sides' | 'emergency';

interface LayoutInput {
  windowSize: Size;
  insets: Insets;
  kind: FaceKind;
  hasControls: boolean;
}

export interface DisplayLayout {
  isLandscape: boolean;
  /** The phase's colour; head to head, that of side A. */
  main: Region;
  /** Side B. Empty unless `kind` is `sides`. */
  opponent: Region;
  rail: Region;
  /** True if the rail has folded up above the controls. */
  isRailFolded: boolean;
  controls: Region;
  /** The height of the labels above the digits of a clock. */
  headerHeight: number;
  digits: TextBox;
}

export const CONTROLS_HEIGHT = {landscape: 252, portrait: 204};

const MIN_RAIL_WIDTH = 172;
const MIN_CENTER_RAIL_WIDTH = 116;
const DIGIT_HEIGHT_FRACTION = 0.8;
/** Lets three digits keep their height beside a notch. */
const MIN_DIGIT_SCALE_X = 0.82;
const MAX_PORTRAIT_TO_LANDSCAPE_RATIO = 0.92;

function createRegion(frame: Rect, {windowSize, insets}: LayoutInput): Region {
  const rightGap = windowSize.width - frame.left - frame.width;
  const bottomGap = windowSize.height - frame.top - frame.height;
  const padding = {
    top: Math.max(0, insets.top - frame.top),
    right: Math.max(0, insets.right - rightGap),
    bottom: Math.max(0, insets.bottom - bottomGap),
    left: Math.max(0, insets.left - frame.left),
  };
  const content = {
    width: frame.width - padding.left - padding.right,
    height: frame.height - padding.top - padding.bottom,
  };
  return {frame, padding, content};
}

/**
 * The offsets along one axis at which the rail, the opponent and the controls
 * begin. The main area lies before them, and two sides get equal safe lengths.
 */
function getBoundaries(
  kind: FaceKind,
  axis: {length: number; startInset: number; endInset: number},
  lengths: {rail: number; controls: number},
) {
  const safeEnd = axis.length - axis.endInset - lengths.controls;
  const controls = lengths.controls > 0 ? safeEnd : axis.length;
  if (kind === 'sides') {
    const rail = Math.round((axis.startInset + safeEnd - lengths.rail) / 2);
    return {rail, opponent: rail + lengths.rail, controls};
  }
  const rail = lengths.rail > 0 ? safeEnd - lengths.rail : controls;
  return {rail, opponent: controls, controls};
}

function getLandscapeLayout(input: LayoutInput): DisplayLayout {
  const {windowSize, insets, kind, hasControls} = input;
  const {width, height} = windowSize;
  const columnWidth = Math.max(MIN_RAIL_WIDTH, Math.round(width * 0.21));
  const railWidths: Record<FaceKind, number> = {
    // The controls share the rail's column, so the digits keep their size.
    clock: hasControls ? 0 : columnWidth,
    word: hasControls ? Math.round(columnWidth * 0.85) : columnWidth,
    sides: Math.max(MIN_CENTER_RAIL_WIDTH, Math.round(width * 0.145)),
    emergency: 0,
  };
  const start = getBoundaries(
    kind,
    {length: width, startInset: insets.left, endInset: insets.right},
    {rail: railWidths[kind], controls: hasControls ? columnWidth : 0},
  );
  const createColumn = (left: number, right: number, bottom = height) =>
    createRegion({left, top: 0, width: right - left, height: bottom}, input);

  const isRailFolded = kind === 'clock' && hasControls;
  const foldHeight = isRailFolded
    ? height - insets.bottom - CONTROLS_HEIGHT.landscape
    : 0;
  const controlsFrame = {
    left: start.controls,
    top: foldHeight,
    width: width - start.controls,
    height: height - foldHeight,
  };
  const main = createColumn(0, start.rail);
  const headerHeight = kind === 'sides' ? height * 0.22 : 0;
  return {
    isLandscape: true,
    main,
    opponent: createColumn(start.opponent, start.controls),
    rail: isRailFolded
      ? createColumn(start.controls, width, foldHeight)
      : createColumn(start.rail, start.opponent),
    isRailFolded,
    controls: createRegion(controlsFrame, input),
    headerHeight,
    digits: {
      width: main.content.width * (kind === 'sides' ? 0.93 : 0.98),
      height: Math.min(
        height * DIGIT_HEIGHT_FRACTION,
        (main.content.height - headerHeight) * (headerHeight ? 0.8 : 0.92),
      ),
      minScaleX: MIN_DIGIT_SCALE_X,
    },
  };
}

/** Keeps the digits in portrait shorter than those of the rotated device. */
function getPortraitDigitLimit(input: LayoutInput): Size {
  const {windowSize, insets} = input;
  const {digits} = getLandscapeLayout({
    ...input,
    windowSize: {width: windowSize.height, height: windowSize.width},
    insets: {...insets, top: 0, left: insets.top, right: insets.top},
  });
  return {
    width: (digits.width / MIN_DIGIT_SCALE_X) * MAX_PORTRAIT_TO_LANDSCAPE_RATIO,
    height: digits.height * MAX_PORTRAIT_TO_LANDSCAPE_RATIO,
  };
}

function getPortraitLayout(input: LayoutInput): DisplayLayout {
  const {windowSize, insets, kind, hasControls} = input;
  const {width, height} = windowSize;
  const controlsHeight = hasControls ? CONTROLS_HEIGHT.portrait : 0;
  const faceHeight = height - insets.top - insets.bottom - controlsHeight;
  const railHeight = Math.round(
    Math.max(68, faceHeight * (kind === 'sides' ? 0.13 : 0.21)),
  );
  const start = getBoundaries(
    kind,
    {length: height, startInset: insets.top, endInset: insets.bottom},
    {rail: kind === 'emergency' ? 0 : railHeight, controls: controlsHeight},
  );
  const createRow = (top: number, bottom: number) =>
    createRegion({left: 0, top, width, height: bottom - top}, input);

  const main = createRow(0, start.rail);
  const headerHeight =
    kind === 'sides'
      ? main.content.height * 0.26
      : Math.max(68, main.content.height * 0.14);
  const limit = getPortraitDigitLimit(input);
  return {
    isLandscape: false,
    main,
    rail: createRow(start.rail, start.opponent),
    isRailFolded: false,
    opponent: createRow(start.opponent, start.controls),
    controls: createRow(start.controls, height),
    headerHeight,
    digits: {
      width: Math.min(limit.width, main.content.width * 0.95),
      height: Math.min(
        limit.height,
        (main.content.height - headerHeight) * 0.78,
      ),
    },
  };
}

export function getDisplayLayout(input: LayoutInput): DisplayLayout {
  return input.windowSize.width > input.windowSize.height
    ? getLandscapeLayout(input)
    : getPortraitLayout(input);
}
