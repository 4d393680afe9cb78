import moment from 'moment';
import 'moment/locale/fil';

/** An RFC 3339 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

const MANILA_OFFSET_MINUTES = 480;

// No-break spaces keep "May 10" and "9:12 AM" on one line each.
const MONTH_DAY = 'MMM\u00a0D';
const TIME = 'h:mm\u00a0A';

function convertToManila(instant: Instant) {
  // Date parses a timestamp several times faster than moment does.
  return moment.utc(new Date(instant)).utcOffset(MANILA_OFFSET_MINUTES);
}

/** The `YYYY-MM-DD` date in Manila at `instant`. */
export function getBusinessDate(instant: Instant): string {
  return convertToManila(instant).format('YYYY-MM-DD');
}

/** Days between two `YYYY-MM-DD` dates; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format('YYYY-MM-DD');
}

/** The instant at which it is `hour` o'clock in Manila on `date`. */
export function getManilaInstant(date: string, hour: number): Date {
  return moment
    .utc(date)
    .add(hour * 60 - MANILA_OFFSET_MINUTES, 'minutes')
    .toDate();
}

/** 1781 gives "29:41", and 3725 gives "1:02:05". */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(seconds / 3600);
  const time = moment.utc(seconds * 1000);
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('m:ss');
}

/** A `date` is `YYYY-MM-DD` and never shifts. An `instant` shows in Manila time. */
export function createDateFormatter(language: string) {
  const formatCalendarDate = (date: string, pattern: string) =>
    moment.utc(date).locale(language).format(pattern);
  const formatInstant = (instant: Instant, pattern: string) =>
    convertToManila(instant).locale(language).format(pattern);

  return {
    /** "May 10, 2027" */
    formatDate: (date: string) =>
      formatCalendarDate(date, `${MONTH_DAY}, YYYY`),
    /** "May 10" */
    formatShortDate: (date: string) => formatCalendarDate(date, MONTH_DAY),
    /** "June", also from `YYYY-MM` */
    formatMonth: (date: string) => formatCalendarDate(date, 'MMMM'),
    /** "June 2027", also from `YYYY-MM` */
    formatMonthYear: (date: string) => formatCalendarDate(date, 'MMMM YYYY'),
    /** "9:12 AM" */
    formatTime: (instant: Instant) => formatInstant(instant, TIME),
    /** "May 10, 2027" */
    formatInstantDate: (instant: Instant) =>
      formatInstant(instant, `${MONTH_DAY}, YYYY`),
    /** "May 10, 9:12 AM" */
    formatShortDateTime: (instant: Instant) =>
      formatInstant(instant, `${MONTH_DAY}, ${TIME}`),
    /** "May 10, 2027, 9:12 AM" */
    formatDateTime: (instant: Instant) =>
      formatInstant(instant, `${MONTH_DAY}, YYYY, ${TIME}`),
  };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;
