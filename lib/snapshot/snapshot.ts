// The Swift and Kotlin types mirror these. An absent field is omitted, because UserDefaults cannot store `null`.

/** Raise this with any change that an installed watch app could not decode. */
export const SNAPSHOT_VERSION = 1;

/** SF Symbols that iOS 16.4 and watchOS 10 include. */
export type CardSymbol =
  | 'bell.fill'
  | 'cup.and.saucer.fill'
  | 'fanblades.fill'
  | 'flame.fill'
  | 'fork.knife'
  | 'frying.pan.fill'
  | 'hand.raised.fill'
  | 'hourglass'
  | 'microwave.fill'
  | 'power'
  | 'refrigerator.fill'
  | 'thermometer.medium';

export type Countdown = { startAt: number; endAt: number };

export type NextStep = {
  startAt: number;
  /** "3:05 PM", "Thu, 11:14 AM" or "After the check". */
  time: string;
  title: string;
};

/** What the cook must see and confirm before Done passes a thermometer check. */
export type CheckPrompt = { target: string; instruction: string; confirmLabel: string };

export type DoneAction = { dinnerId: string; stepId: string; check?: CheckPrompt };

/** Everything that a surface displays about one step, or about the absence of one. */
export type Card = {
  /** The Live Activity, the ongoing notification and the watch's Done exist only for `cooking`. */
  kind: 'cooking' | 'planned' | 'served' | 'empty' | 'expired';
  symbol: CardSymbol;
  label: string;
  title: string;
  detail: string;
  /** The large figure of a card that has no `countdown`. */
  value?: string;
  /** A few characters, for the Dynamic Island and the circular widget. */
  shortValue?: string;
  countdown?: Countdown;
  dial?: string;
  next?: NextStep;
  /** The card in one line. */
  summary: string;
  /** The answer to "what's next". */
  speech: string;
  url: string;
  done?: DoneAction;
};

export type Frame = {
  /** The frame applies until the next one starts. The first frame starts at 0. */
  startAt: number;
  /**
   * The first card is current. The others replace it, in order, while its Done command awaits the app.
   * The last card never has a Done action.
   */
  cards: [Card, ...Card[]];
};

export type Snapshot = {
  version: typeof SNAPSHOT_VERSION;
  isWatchUnlocked: boolean;
  /** The watch discards these commands, since the frames already reflect them. */
  handledCommandIds: string[];
  frames: [Frame, ...Frame[]];
};
