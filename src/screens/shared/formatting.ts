import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

const WORDS_PER_MINUTE = 238;
const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** formatCount(1284, 'word') is "1,284 words". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatReadingTime(wordCount: number): string {
  const minuteCount = Math.ceil(wordCount / WORDS_PER_MINUTE);
  if (minuteCount < 60) return `${minuteCount} min`;
  return `${Math.floor(minuteCount / 60)} h ${String(minuteCount % 60).padStart(2, '0')}`;
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1024 / 1024).toFixed(1)} MB`;
}

export function formatRelativeTime(isoTime: string): string {
  return dayjs(isoTime).fromNow();
}

export function formatTimeOfDay(isoTime: string): string {
  return dayjs(isoTime).format('H:mm');
}

export function formatDay(isoTime: string): string {
  const time = dayjs(isoTime);
  if (time.isSame(dayjs(), 'day')) return 'Today';
  if (time.isSame(dayjs().subtract(1, 'day'), 'day')) return 'Yesterday';
  return time.format('dddd D MMMM');
}
