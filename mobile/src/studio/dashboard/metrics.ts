export const metrics = ['views', 'plays', 'cueClicks'] as const;

export type Metric = (typeof metrics)[number];

export type Counts = Record<Metric, number>;

const figures = new Intl.NumberFormat('en-IN');

// A day is a date with no time, which JavaScript reads as midnight in UTC.
const dates = new Intl.DateTimeFormat('en-IN', { day: 'numeric', month: 'short', timeZone: 'UTC' });

export const formatFigure = (figure: number): string => figures.format(figure);

export const formatDay = (day: string): string => dates.format(new Date(day));
